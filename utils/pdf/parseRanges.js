import { countOf } from '../words';

const DASH = /\s*[-\u2010-\u2015\u2212]\s*/;

function pageFault(text, group, pageCount) {
  if (/^\d*\.\d+$/.test(text)) return `Page numbers are whole numbers, so “${text}” is not one`;
  if (!/^\d+$/.test(text)) return `“${group}” is not a page or a range such as 1-3`;
  if (Number(text) === 0) return 'Pages start at 1, so there is no page 0';
  if (Number(text) > pageCount)
    return `There is no page ${text}: this PDF has ${countOf(pageCount, 'page')}`;
  return undefined;
}

/** Reads text such as "1-3,5" into `{ ranges: [{ first, last }] }`, or gives `{ error }`. */
export function parseRanges(text, pageCount) {
  const groups = text.split(',').flatMap((group) => group.trim() || []);
  if (groups.length === 0) return { error: 'Enter pages, such as 1-3,5' };
  const ranges = [];
  for (const group of groups) {
    const parts = group.split(DASH);
    const ends = parts.length > 2 ? [group] : parts;
    const error = ends.map((end) => pageFault(end, group, pageCount)).find(Boolean);
    if (error) return { error };
    const [first, last = first] = ends.map(Number);
    if (first > last) return { error: `“${group}” runs backwards: write ${last}-${first}` };
    ranges.push({ first, last });
  }
  return { ranges };
}

/** Every page of the ranges once, in the order typed. */
export const pagesIn = (ranges) => [
  ...new Set(
    ranges.flatMap(({ first, last }) =>
      Array.from({ length: last - first + 1 }, (_, i) => first + i),
    ),
  ),
];

export const describeRange = ({ first, last }) =>
  first === last ? `page ${first}` : `pages ${first}-${last}`;
