import { WHITE } from '../../../utils/colors/colors';
import {
  box,
  figure,
  inset,
  lowered,
  padded,
  part,
  picture,
  stack,
  text,
  together,
} from '../blocks';
import { caption, pair, pairs, party } from './parts';

const LOGO = { width: 130, height: 44, margin: 8 };

/** A band of the accent colour with the amount in it, over a striped table. */
export function modern(ink, { page, content }) {
  const body = { font: 'inter', size: 9.5, color: ink.text };
  const type = {
    body,
    figures: body,
    strong: { ...body, bold: true, size: 11 },
    muted: { ...body, color: ink.muted },
    label: { ...body, bold: true, size: 7.5, letterSpacing: 0.03, color: ink.accentText },
  };
  const onBand = { ...body, size: 11, color: ink.onAccent };
  const headline = { ...onBand, font: 'montserrat', bold: true, size: 28 };
  const onGround = (block, column, fill, radius) =>
    together(box(column, block.height, fill, radius), block);

  // A logo sits on white, since it may have the band's own colour.
  function logoTile(logo) {
    const width = Math.min(LOGO.width, (LOGO.height * logo.width) / logo.height);
    const mark = picture(logo, { x: content.x + LOGO.margin, width }, LOGO.height);
    const tile = { x: content.x, width: width + 2 * LOGO.margin };
    return onGround(padded(mark, LOGO.margin), tile, WHITE, 8);
  }

  async function heading({ seller, buyer, facts, total, standing }, logo) {
    const [left, right] = [part(content, 0, 0.4), part(content, 0.42, 1)];
    const amount = stack([
      await figure(total[1], right, { ...headline, align: 'right' }),
      await text(standing, right, { ...onBand, align: 'right' }),
    ]);
    const title = stack([logo && logoTile(logo), await text('Invoice', left, headline)], 10);
    const banner = together(title, lowered(amount, Math.max(0, title.height - amount.height)));
    const factColumn = part(content, 0.72, 1);
    const details = together(
      await party('From', seller, part(content, 0, 0.32), type),
      await party('Bill to', buyer, part(content, 0.36, 0.68), type),
      stack(
        [await caption('Details', factColumn, type), await pairs(facts, factColumn, type, 1)],
        5,
      ),
    );
    return stack([onGround(padded(banner, 40, 28), page, ink.accent), details], 28);
  }

  return {
    type,
    cellPadding: 10,
    heading,
    tableHead: (cells) => stack([padded(cells, 6), box(content, 1.5, ink.accentText)]),
    tableRow: (cells, _columns, index) =>
      index % 2 === 1 ? onGround(padded(cells, 6), content, ink.wash, 4) : padded(cells, 6),
    async total(total, column) {
      const style = { ...onBand, bold: true, size: 12 };
      const row = await pair(total, inset(column, 10), style, style);
      return onGround(padded(row, 9), column, ink.accent, 6);
    },
  };
}
