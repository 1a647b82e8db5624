import { PAPERS } from '../../constants/export';

// A sheet is `{ paper, grid, copies, skip }`: `skip` labels of its first page are already used.
// Lengths are in millimetres from the top left.

export const labelsPerPage = ({ columns, rows }) => columns * rows;

/** The width and height that a grid's labels and gaps cover. */
export const gridExtent = ({ columns, rows, width, height, gapX, gapY }) => ({
  width: columns * width + (columns - 1) * gapX,
  height: rows * height + (rows - 1) * gapY,
});

/** The box of a page's label, counted from 0 along the rows. */
export function slotBox({ paper, grid }, slot) {
  const { columns, width, height, gapX, gapY } = grid;
  const extent = gridExtent(grid);
  return {
    x: (PAPERS[paper].width - extent.width) / 2 + (slot % columns) * (width + gapX),
    y: (PAPERS[paper].height - extent.height) / 2 + Math.floor(slot / columns) * (height + gapY),
    width,
    height,
  };
}

export const pageCountOf = ({ grid, copies, skip }, codeCount) =>
  Math.ceil((skip + copies * codeCount) / labelsPerPage(grid));

/** `[{ codeIndex, box }]` for a page counted from 0. A code's copies stay together. */
export function labelsOnPage(sheet, codeCount, page) {
  const { grid, copies, skip } = sheet;
  const perPage = labelsPerPage(grid);
  return Array.from({ length: perPage }, (_, slot) => {
    const codeIndex = Math.floor((page * perPage + slot - skip) / copies);
    return { codeIndex, box: slotBox(sheet, slot) };
  }).filter(({ codeIndex }) => codeIndex >= 0 && codeIndex < codeCount);
}
