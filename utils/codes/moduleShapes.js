import { outlinePath } from './outline';

const EVERY_CORNER = [0, 1, 2, 3];

/** Draws `mark` once a module, starting from the middle of its left side. */
const stamped =
  (mark) =>
  ({ columns, cells }) => {
    let d = '';
    for (let cell = 0; cell < cells.length; cell += 1) {
      if (cells[cell]) d += `M${cell % columns} ${Math.floor(cell / columns)}.5${mark}`;
    }
    return d;
  };

/** Calls `draw(line, start, length)` for each unbroken run along the rows, or down the columns. */
function runsPath({ columns, rows, cells }, isVertical, draw) {
  const [lines, span] = isVertical ? [columns, rows] : [rows, columns];
  const [lineStep, step] = isVertical ? [1, columns] : [columns, 1];
  let d = '';
  for (let line = 0; line < lines; line += 1) {
    for (let at = 0, length = 0; at <= span; at += 1) {
      if (at < span && cells[line * lineStep + at * step]) length += 1;
      else if (length > 0) {
        d += draw(line, at - length, length);
        length = 0;
      }
    }
  }
  return d;
}

// Pills are 0.8 of a module thick, so their straight sides are 0.8 shorter than their run.
const columnPill = (x, y, length) =>
  `M${x}.1 ${y}.4a.4.4 0 0 1 .8 0v${length - 1}.2a.4.4 0 0 1-.8 0z`;
const rowPill = (y, x, length) => `M${x}.4 ${y}.9a.4.4 0 0 1 0-.8h${length - 1}.2a.4.4 0 0 1 0 .8z`;

/** `path(grid)` draws all of a grid's dark modules as one piece of path data. */
export const MODULE_SHAPES = {
  square: { label: 'Square', path: (grid) => outlinePath(grid) },
  rounded: { label: 'Rounded', path: (grid) => outlinePath(grid, { outer: EVERY_CORNER }) },
  dot: { label: 'Dot', path: stamped('a.5.5 0 0 1 1 0a.5.5 0 0 1-1 0z') },
  fluid: {
    label: 'Fluid',
    path: (grid) => outlinePath(grid, { outer: EVERY_CORNER, inner: EVERY_CORNER }),
  },
  leaf: { label: 'Leaf', path: (grid) => outlinePath(grid, { outer: [1, 3] }) },
  diamond: { label: 'Diamond', path: stamped('m-.1 0l.6-.6.6.6-.6.6z') },
  columns: { label: 'Columns', path: (grid) => runsPath(grid, true, columnPill) },
  rows: { label: 'Rows', path: (grid) => runsPath(grid, false, rowPill) },
};
