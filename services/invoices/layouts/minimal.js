import { box, figure, padded, part, picture, space, stack, text, together } from '../blocks';
import { caption, pair, party } from './parts';

/** White space, hairlines and typewriter figures, with one touch of the accent colour. */
export function minimal(ink, { content }) {
  const body = { font: 'inter', size: 9, color: ink.text };
  const figures = { ...body, font: 'roboto-mono' };
  const type = {
    body,
    figures,
    strong: { ...body, bold: true },
    muted: { ...body, color: ink.muted },
    label: { ...figures, size: 7.5, color: ink.muted },
  };

  async function heading({ seller, buyer, facts, total, standing }, logo) {
    const columns = [part(content, 0, 0.3), part(content, 0.35, 0.65), part(content, 0.7, 1)];
    const top = together(
      stack([
        box({ x: content.x, width: 28 }, 3, ink.accent),
        space(18),
        await text('Invoice', columns[0], { ...body, size: 13 }),
        await figure(total[1], part(content, 0, 0.68), { ...body, size: 36 }),
        await text(standing, columns[0], { ...body, color: ink.accentText }),
      ]),
      picture(logo, columns[2], 40, 'right'),
    );
    const fact = async ([label, value], index) =>
      stack(
        [await caption(label, columns[index], type), await text(value, columns[index], figures)],
        4,
      );
    const parties = together(
      await party('From', seller, columns[0], type),
      await party('Bill to', buyer, part(content, 0.35, 1), type),
    );
    const dates = together(...(await Promise.all(facts.map(fact))));
    return padded(stack([padded(top, 0, 18), dates, parties], 22), 68, 14);
  }

  return {
    type,
    cellPadding: 0,
    heading,
    tableHead: (cells) => stack([padded(cells, 6), box(content, 0.5, ink.text)]),
    tableRow: (cells) => stack([padded(cells, 7), box(content, 0.4, ink.rule)]),
    async total(total, column) {
      const amount = { ...figures, bold: true, color: ink.accentText };
      return stack([box(column, 0.5, ink.text), await pair(total, column, type.strong, amount)], 8);
    },
  };
}
