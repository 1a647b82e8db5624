import {
  BOTTOM_LEFT,
  LEFT,
  SQUARE,
  TOP_LEFT,
  disc,
  edge,
  moves,
  rect,
  repeat,
  rounded,
  shape,
  star,
  tilted,
} from '../parts';

export const viewfinder = {
  size: SQUARE,
  draw: ({ c, kicker, title, action, card, art }) => [
    repeat(4, (i) =>
      tilted(
        i * 90,
        [540, 605],
        [
          shape('line', [250, 315, 130, 18], c.accent, moves('fade')),
          shape('line', [250, 315, 18, 130], c.accent, moves('fade')),
        ],
      ),
    ),
    kicker([140, 76, 800, 38]),
    title([80, 120, 920, 160], 124),
    card([540, 605, 500], { radius: 20 }),
    art(0, [130, 605, 130]),
    art(1, [950, 605, 130]),
    action([140, 945, 800, 58]),
  ],
};

export const speech = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    disc([250, 860, 620], c.soft),
    shape('bubble', [70, 70, 940, 510], c.accent, { radius: 64 }),
    kicker([135, 125, 810, 38], c.onAccent, LEFT),
    title([132, 172, 810, 200], 124, c.onAccent, LEFT),
    note([135, 380, 810, 48], 33, c.onAccent, LEFT),
    art(0, [270, 800, 370], moves('swing', 0, 0.7)),
    card([795, 735, 430]),
    action([580, 972, 430, 50]),
  ],
};

export const seal = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, action, card }) => [
    star([540, 540, 1020], 32, 0.06, c.accent, moves('swing', 0, 0.5)),
    disc([540, 540, 900], null, edge(c.onAccent, 4)),
    kicker([340, 178, 400, 34], c.onAccent),
    title([240, 220, 600, 150], 108, c.onAccent),
    card([540, 595, 410], { radius: 28 }),
    art(0, [222, 595, 130], { color: c.onAccent }),
    art(1, [858, 595, 130], { color: c.onAccent }),
    action([330, 832, 420, 50], c.onAccent),
  ],
};

export const bauhaus = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, note, action, code }) => [
    rect([864, 0, 216, 216], c.accent),
    disc([972, 108, 216], c.pop, moves('fade', 0, 0.7)),
    rect([864, 216, 216, 216], c.soft),
    shape('triangle', [864, 216, 216, 216], c.ink),
    rect([648, 432, 216, 216], c.pop),
    art(0, [756, 540, 140], { color: c.deep, ...moves('swing') }),
    shape('arch', [864, 432, 216, 216], c.accent),
    rect([0, 864, 216, 216], c.pop),
    shape('diamond', [0, 864, 216, 216], c.deep),
    rect([216, 864, 216, 216], c.accent),
    star([324, 972, 170], 8, 0.55, c.bg, moves('spin')),
    rect([432, 864, 216, 216], c.soft),
    disc([540, 972, 216], null, edge(c.ink, 56)),
    code([864, 864, 432]),
    kicker([70, 76, 740, 38], c.accent, LEFT),
    title([66, 128, 750, 290], 142, c.ink, TOP_LEFT),
    note([70, 470, 520, 160], 36, c.ink, TOP_LEFT),
    action([70, 750, 540, 60], c.accent, LEFT),
  ],
};

// Spots round the edge of the card, where stickers show.
const BORDER = repeat(36, (i) => [i % 6, Math.floor(i / 6)]).filter(
  ([column, row]) => column % 5 === 0 || row % 5 === 0,
);

export const wallpaper = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, action, code }) => [
    rect([0, 0, 1080, 1080], c.soft),
    BORDER.map(([column, row]) =>
      art(column + row, [90 + column * 180, 90 + row * 180, 116], {
        rotation: (column + row) % 2 ? 14 : -14,
        ...moves('swing', (column + row) / 4),
      }),
    ),
    rounded([180, 180, 720, 720], 48, c.paper),
    kicker([230, 226, 620, 32], c.deep),
    title([220, 264, 640, 130], 96, c.deep),
    code([540, 608, 420]),
    action([230, 820, 620, 46], c.deep),
  ],
};

export const cutout = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    tilted(
      -2,
      [540, 250],
      [
        rounded([96, 126, 910, 290], 24, c.deep),
        rounded([76, 106, 910, 290], 24, c.pop, edge(c.deep, 8)),
        title([120, 160, 822, 200], 140, c.deep),
        rounded([120, 66, 500, 76], 38, c.paper, edge(c.deep, 6)),
        kicker([150, 86, 440, 36], c.deep),
      ],
    ),
    rounded([100, 520, 490, 490], 24, c.deep),
    card([325, 745, 490], { radius: 24, ...edge(c.deep, 8) }),
    star([835, 630, 330], 12, 0.18, c.paper, { ...edge(c.deep, 7), ...moves('swing') }),
    art(0, [835, 630, 170], { color: c.deep }),
    action([645, 820, 380, 110], c.ink, { size: 44 }),
    note([645, 935, 380, 80], 28),
  ],
};

export const browser = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, note, button, code }) => [
    rounded([90, 100, 930, 900], 36, c.pop),
    rounded([60, 70, 930, 900], 36, c.paper),
    rounded([60, 70, 930, 100], 36, c.accent),
    rect([60, 130, 930, 50], c.accent),
    repeat(3, (i) => disc([118 + i * 46, 125, 28], c.onAccent, moves('fade', 1 - i / 5))),
    rounded([280, 95, 660, 60], 30, c.paper),
    kicker([310, 108, 600, 34], c.deep),
    title([116, 225, 820, 220], 124, c.deep, LEFT),
    art(0, [195, 565, 150], { color: c.deep, ...moves('float') }),
    note([120, 665, 380, 130], 32, c.deep, LEFT),
    button([120, 815, 380, 88], c.accent, c.onAccent, { radius: 18 }),
    code([740, 715, 450]),
  ],
};

export const bento = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rounded([50, 50, 640, 480], 48, c.accent),
    kicker([100, 104, 540, 36], c.onAccent, LEFT),
    title([96, 170, 550, 310], 122, c.onAccent, BOTTOM_LEFT),
    rounded([714, 50, 316, 480], 48, c.pop),
    art(0, [872, 290, 230], { color: c.deep, ...moves('float') }),
    rounded([50, 554, 480, 290], 48, c.soft),
    art(1, [140, 640, 84]),
    note([98, 700, 390, 110], 33, c.ink, BOTTOM_LEFT),
    rounded([50, 868, 480, 162], 48, c.ink),
    action([98, 895, 290, 108], c.bg, { ...LEFT, size: 38 }),
    shape('arrow', [410, 924, 72, 50], c.bg, moves('slide')),
    card([792, 792, 476], { radius: 48 }),
  ],
};
