import { figure, part, stack, text, together } from '../blocks';

// Pieces that the layouts share. `type` holds a layout's text styles: body, strong, muted, label.

export const caption = (words, column, type) => text(words.toUpperCase(), column, type.label);

export async function party(heading, { name, details }, column, type) {
  if (!name && !details) return null;
  const lines = [await text(name, column, type.strong), await text(details, column, type.muted)];
  return stack([await caption(heading, column, type), stack(lines)], 4);
}

/** A label at the left of a column and its value at the right. */
export const pair = async ([label, value], column, labelStyle, valueStyle) =>
  together(
    await figure(label, part(column, 0, 0.42), labelStyle),
    await figure(value, part(column, 0.44, 1), { ...valueStyle, align: 'right' }),
  );

export const pairs = async (entries, column, type, gap) =>
  stack(
    await Promise.all(entries.map((entry) => pair(entry, column, type.muted, type.figures))),
    gap,
  );
