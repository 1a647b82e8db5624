import { z } from 'zod';
import { PAPERS } from '../../constants/export';
import {
  LABEL_GRIDS,
  MAX_GRID_COUNT,
  MAX_LABELS,
  MIN_LABEL_MM,
  PAPER_UNITS,
} from '../../constants/labels';
import { lengthField, lengthIn, wholeField } from '../export/lengths';
import { gridExtent, labelsPerPage } from './labelGrid';

export const CUSTOM_GRID = 'custom';

const GRID_LENGTHS = ['width', 'height', 'gapX', 'gapY'];

/** Typed lengths are rounded, so a grid that fills its page exactly may seem to overhang it. */
const SLACK_MM = 0.5;

/** The changes that choose one of a paper's grids. The custom fields start from it. */
export function gridChanges(paper, choice) {
  const grid = LABEL_GRIDS[paper][choice];
  const lengths = GRID_LENGTHS.map((key) => [key, String(lengthIn(PAPER_UNITS[paper], grid[key]))]);
  const counts = { columns: String(grid.columns), rows: String(grid.rows) };
  return { paper, choice, ...counts, ...Object.fromEntries(lengths) };
}

/** One code fills a page; several get a label each. */
export const initialLabelValues = (codeCount) => ({
  ...gridChanges('a4', 0),
  copies: String(codeCount === 1 ? labelsPerPage(LABEL_GRIDS.a4[0]) : 1),
  skip: '0',
  caption: 'name',
  hasOutlines: false,
});

/** The changes that keep a single code filling exactly one page, when it did before `changes`. */
export function keepingPageFull(values, changes, codeCount) {
  const perPage = ({ columns, rows }) => String(columns * rows);
  const isFull = codeCount === 1 && values.copies === perPage(values);
  return isFull ? { ...changes, copies: perPage(changes) } : changes;
}

function checkFit(sheet, context) {
  const paper = PAPERS[sheet.paper];
  const unit = PAPER_UNITS[sheet.paper];
  const extent = gridExtent(sheet);
  const fail = (field, message) => context.addIssue({ code: 'custom', path: [field], message });

  for (const [side, lines] of [
    ['width', 'columns'],
    ['height', 'rows'],
  ]) {
    if (extent[side] <= paper[side] + SLACK_MM) continue;
    const [needed, available] = [extent[side], paper[side]].map((mm) => lengthIn(unit, mm));
    fail(lines, `These ${lines} need ${needed} ${unit}, and the page has ${available}.`);
  }
  const perPage = labelsPerPage(sheet);
  if (sheet.skip >= perPage) fail('skip', `Enter a whole number from 0 to ${perPage - 1}.`);
}

function toSheet({ paper, choice, copies, skip, caption, hasOutlines, ...typedGrid }) {
  const grid = choice === CUSTOM_GRID ? typedGrid : LABEL_GRIDS[paper][choice];
  return { paper, grid, copies, skip, caption, hasOutlines };
}

/** Turns the form's values into a sheet: `{ paper, grid, copies, skip, caption, hasOutlines }`. */
export function labelSchema({ paper }, codeCount) {
  const unit = PAPER_UNITS[paper];
  const { width, height } = PAPERS[paper];
  return z
    .object({
      paper: z.enum(Object.keys(PAPERS)),
      choice: z.union([z.number(), z.literal(CUSTOM_GRID)]),
      columns: wholeField(1, MAX_GRID_COUNT),
      rows: wholeField(1, MAX_GRID_COUNT),
      width: lengthField(unit, MIN_LABEL_MM, width),
      height: lengthField(unit, MIN_LABEL_MM, height),
      gapX: lengthField(unit, 0, width),
      gapY: lengthField(unit, 0, height),
      copies: wholeField(1, Math.floor(MAX_LABELS / codeCount)),
      skip: wholeField(0, MAX_GRID_COUNT ** 2),
      caption: z.enum(['name', 'content', 'none']),
      hasOutlines: z.boolean(),
    })
    .superRefine(checkFit)
    .transform(toSheet);
}
