import { box, inset, padded, part, picture, space, stack, text, together } from '../blocks';
import { pair, pairs, party } from './parts';

const HAIRLINE = 0.5;

/** A centred letterhead in a serif face, over a fully ruled table. */
export function classic(ink, { content }) {
  const body = { font: 'lora', size: 10, color: ink.text };
  const type = {
    body,
    figures: body,
    strong: { ...body, bold: true, size: 11.5 },
    muted: { ...body, color: ink.muted },
    label: { ...body, bold: true, size: 8, letterSpacing: 0.03, color: ink.accentText },
  };
  const centred = (style, changes) => ({ ...style, ...changes, align: 'center' });
  const doubleRule = (column) =>
    stack([box(column, 1.5, ink.accentText), box(column, HAIRLINE, ink.accentText)], 1.5);

  function ruled(cells, columns, fill) {
    const row = padded(cells, 5);
    const edges = [...columns.map((column) => column.x), content.x + content.width - HAIRLINE];
    const uprights = edges.map((x) => box({ x, width: HAIRLINE }, row.height, ink.muted));
    const ground = fill && box(content, row.height, fill);
    return stack([together(ground, ...uprights, row), box(content, HAIRLINE, ink.muted)]);
  }

  async function heading({ seller, buyer, facts, standing }, logo) {
    const letterhead = stack([
      logo && padded(picture(logo, inset(content, 160), 52, 'center'), 0, 8),
      await text(seller.name, content, centred(type.strong, { size: 20 })),
      await text(seller.details, content, centred(type.muted, { size: 9.5 })),
    ]);
    const title = stack([
      await text('INVOICE', content, centred(type.label, { size: 17, letterSpacing: 0.05 })),
      await text(standing, content, centred(type.muted)),
    ]);
    const details = together(
      await party('Bill to', buyer, part(content, 0, 0.55), type),
      await pairs(facts, part(content, 0.64, 1), type, 3),
    );
    return stack([space(30), letterhead, doubleRule(content), title, details], 16);
  }

  return {
    type,
    cellPadding: 8,
    heading,
    tableHead: (cells, columns) =>
      stack([box(content, HAIRLINE, ink.muted), ruled(cells, columns, ink.wash)]),
    tableRow: (cells, columns) => ruled(cells, columns),
    total: async (total, column) =>
      stack([
        box(column, HAIRLINE, ink.muted),
        padded(await pair(total, inset(column, 8), type.strong, type.strong), 6),
        doubleRule(column),
      ]),
  };
}
