import {
  A4,
  BOTTOM_LEFT,
  LEFT,
  PORTRAIT,
  SQUARE,
  TOP_LEFT,
  boxAt,
  disc,
  edge,
  moves,
  rect,
  repeat,
  rounded,
  sparkle,
  star,
} from '../parts';

// None of these has a code.

export const eclipse = {
  size: A4,
  draw: ({ c, art, kicker, title, note, action }) => [
    disc([860, 520, 960], c.accent),
    disc([380, 760, 420], c.pop, moves('float', 0, 0.8)),
    art(0, [850, 520, 440], { color: c.onAccent, ...moves('swing', 0, 0.6) }),
    kicker([90, 96, 340, 130], c.ink, { ...TOP_LEFT, size: 34 }),
    title([82, 1030, 1070, 440], 220, c.ink, BOTTOM_LEFT),
    rect([90, 1520, 1060, 6], c.ink),
    note([90, 1555, 600, 120], 40, c.ink, TOP_LEFT),
    action([720, 1558, 430, 110], c.accent, { align: 'right', verticalAlign: 'top', size: 40 }),
  ],
};

export const saying = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action }) => [
    rounded([70, 70, 940, 1210], 470, c.soft),
    art(0, [540, 260, 190], moves('float')),
    kicker([240, 395, 600, 38]),
    title([140, 455, 800, 480], 150),
    rect([490, 968, 100, 5], c.accent),
    note([200, 1005, 680, 56], 35),
    action([300, 1080, 480, 44], c.accent),
    [
      [120, 130, 90],
      [960, 1220, 90],
      [985, 160, 50],
      [105, 1190, 50],
    ].map((spot, i) => sparkle(spot, c.accent, i / 4)),
  ],
};

export const sunset = {
  size: A4,
  draw: ({ c, art, kicker, title, note, action }) => [
    disc([620, 1080, 900], c.pop, { gradient: { from: c.pop, to: c.accent, angle: 90 } }),
    repeat(4, (i) => rect([0, 1010 + i * 80, 1240, 10 + i * 9], c.bg)),
    rect([0, 1340, 1240, 414], c.soft),
    art(0, [620, 1100, 500], { color: c.ink, ...moves('float', 0, 0.4) }),
    kicker([120, 130, 1000, 52]),
    title([80, 200, 1080, 370], 210),
    note([120, 1450, 1000, 70], 46),
    action([120, 1550, 1000, 72], c.accent),
  ],
};

export const notice = {
  size: A4,
  draw: ({ c, art, kicker, title, note, action }) => [
    rounded([50, 50, 1140, 1654], 56, null, edge(c.accent, 14)),
    rounded([50, 1440, 1140, 264], 56, c.accent),
    rect([50, 1440, 1140, 100], c.accent),
    kicker([140, 140, 960, 60]),
    disc([620, 550, 560], c.accent),
    art(0, [620, 550, 340], { color: c.onAccent, ...moves('pulse') }),
    title([120, 880, 1000, 380], 180),
    note([140, 1280, 960, 110], 46),
    action([140, 1528, 960, 88], c.onAccent),
  ],
};

/** Takes nine stickers. */
export const specimens = {
  size: A4,
  draw: ({ c, art, kicker, title, note, action }) => [
    kicker([120, 105, 1000, 46]),
    title([90, 162, 1060, 230], 176),
    repeat(9, (i) => {
      const [x, y] = [270 + (i % 3) * 350, 610 + Math.floor(i / 3) * 350];
      return [
        rounded(boxAt([x, y, 320]), i % 2 ? 160 : 40, i % 2 ? c.paper : c.soft),
        art(i, [x, y, 200], moves('swing', i / 9)),
      ];
    }),
    note([120, 1525, 1000, 64], 42),
    action([120, 1602, 1000, 58], c.accent),
  ],
};

export const greeting = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, note, action }) => [
    star([540, 350, 580], 16, 0.12, c.soft, moves('swing')),
    art(0, [540, 350, 330], moves('bounce', 0, 0.4)),
    [
      [150, 200],
      [930, 200],
      [150, 520],
      [930, 520],
    ].map(([x, y], i) =>
      art(i % 3 === 0 ? 1 : 2, [x, y, 140], {
        rotation: i % 2 ? 14 : -14,
        ...moves('float', i / 4),
      }),
    ),
    kicker([140, 672, 800, 38]),
    title([70, 722, 940, 170], 136),
    note([120, 915, 840, 48], 33),
    action([120, 972, 840, 44], c.accent),
  ],
};

/** The note is a list of four, one a line. */
export const checklist = {
  size: A4,
  draw: ({ c, art, kicker, title, lines, text, action }) => [
    kicker([100, 130, 700, 48], c.accent, LEFT),
    title([94, 200, 720, 400], 180, c.ink, LEFT),
    art(0, [1000, 390, 290], { rotation: 8, ...moves('swing') }),
    lines.map((line, i) => [
      rounded([100, 680 + i * 210, 1040, 180], 36, c.paper),
      disc([200, 770 + i * 210, 116], c.pop),
      art(i + 1, [200, 770 + i * 210, 70], { color: c.deep }),
      text(line, [295, 710 + i * 210, 810, 120], 52, c.deep, LEFT),
    ]),
    action([100, 1570, 1040, 72], c.accent, LEFT),
  ],
};
