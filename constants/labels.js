const grid = (stock, columns, rows, width, height, gapX, gapY = 0) => ({
  stock,
  columns,
  rows,
  width,
  height,
  gapX,
  gapY,
});

/** Common sheets of sticky labels for each paper, in millimetres. Each is centred on its page. */
export const LABEL_GRIDS = {
  a4: [
    grid('Avery L7160', 3, 7, 63.5, 38.1, 2.54),
    grid('Avery L7165', 2, 4, 99.1, 67.7, 2.54),
    grid('Avery L7163', 2, 7, 99.1, 38.1, 2.54),
    grid('Zweckform 3474', 3, 8, 70, 37, 0),
    grid('Avery L7651', 5, 13, 38.1, 21.2, 2.54),
  ],
  letter: [
    grid('Avery 5160', 3, 10, 66.675, 25.4, 3.175),
    grid('Avery 5164', 2, 3, 101.6, 84.667, 4.763),
    grid('Avery 5163', 2, 5, 101.6, 50.8, 4.763),
    grid('Avery 22806', 3, 4, 50.8, 50.8, 15.875, 14.817),
    grid('Avery 5167', 4, 20, 44.45, 12.7, 7.62),
  ],
};

/** The unit that each paper's labels are sold in. */
export const PAPER_UNITS = { a4: 'mm', letter: 'in' };

export const MAX_LABELS = 5000;
export const MAX_GRID_COUNT = 30;
export const MIN_LABEL_MM = 8;

/** Printers feed paper a little askew, so a label's edge stays blank. */
export const LABEL_PADDING = { share: 0.06, maxMm: 3 };

/** A caption's type size is a share of the label's short side, within these bounds. */
export const CAPTION_SIZE = { share: 0.095, minMm: 1.9, maxMm: 4.5 };
export const CAPTION_LINE_HEIGHT = 1.25;
