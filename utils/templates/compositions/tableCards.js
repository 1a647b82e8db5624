import {
  BOTTOM_LEFT,
  LEFT,
  PORTRAIT,
  TOP_LEFT,
  boxAt,
  disc,
  edge,
  moves,
  rect,
  repeat,
  rounded,
  shape,
  sparkle,
} from '../parts';

export const arch = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    shape('arch', [80, 60, 920, 1230], null, edge(c.accent, 3)),
    shape('arch', [104, 84, 872, 1182], c.soft),
    art(0, [540, 240, 180], moves('float')),
    kicker([220, 360, 640, 42]),
    title([170, 412, 740, 180], 124),
    card([540, 845, 460], { radius: 28 }),
    action([170, 1105, 740, 54]),
    note([170, 1168, 740, 46], 31),
  ],
};

export const awning = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    repeat(9, (i) => rounded([i * 120, -80, 120, 300], 60, i % 2 ? c.pop : c.accent)),
    kicker([140, 278, 800, 44]),
    title([80, 328, 920, 180], 140),
    note([120, 518, 840, 52], 36),
    rect([0, 1120, 1080, 230], c.accent),
    card([540, 860, 480], edge(c.accent, 8)),
    art(0, [155, 1005, 230], moves('bounce', 0, 0.8)),
    art(1, [925, 1005, 230], moves('bounce', 0.5, 0.8)),
    action([90, 1195, 900, 80], c.onAccent),
  ],
};

export const hill = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    disc([880, 735, 540], c.pop),
    shape('ellipse', [-520, 790, 1800, 1200], c.accent),
    kicker([90, 96, 900, 42], c.accent, LEFT),
    title([86, 150, 860, 295], 164, c.ink, LEFT),
    note([90, 468, 450, 110], 34, c.ink, TOP_LEFT),
    art(0, [850, 680, 290], { color: c.deep, ...moves('swing', 0, 0.7) }),
    card([335, 905, 490]),
    action([90, 1195, 900, 70], c.onAccent, LEFT),
  ],
};

export const diner = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, button, card }) => [
    [0, 1230].map((top) => repeat(18, (i) => rect([i * 60, top + (i % 2) * 60, 60, 60], c.accent))),
    kicker([140, 180, 800, 44]),
    title([80, 232, 920, 200], 156),
    note([120, 440, 840, 52], 36),
    card([540, 780, 490], { radius: 24, ...edge(c.ink, 6) }),
    art(0, [155, 690, 210], { rotation: -12, ...moves('swing') }),
    art(1, [925, 870, 210], { rotation: 12, ...moves('swing', 0.5) }),
    sparkle([905, 640, 80], c.pop, 0),
    sparkle([175, 930, 80], c.pop, 0.5),
    button([260, 1068, 560, 100]),
  ],
};

/** The note is a list, one "item: price" a line. */
export const priceList = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, lines, text, label, action, card }) => [
    kicker([90, 96, 660, 40], c.accent, LEFT),
    title([86, 145, 640, 170], 132, c.ink, LEFT),
    art(0, [885, 200, 210], moves('swing')),
    rect([90, 345, 900, 6], c.accent),
    lines.map((line, i) => {
      const [item, price] = line.split(': ');
      return [
        text(item, [90, 375 + i * 100, 680, 60], 42, c.ink, LEFT),
        label(price, [780, 375 + i * 100, 210, 60], 42, c.accent, { align: 'right' }),
        rect([90, 453 + i * 100, 900, 3], c.soft),
      ];
    }),
    rounded([60, 810, 960, 480], 44, c.accent),
    card([780, 1050, 420], { radius: 24 }),
    art(1, [175, 930, 120], { color: c.onAccent }),
    action([115, 1020, 410, 220], c.onAccent, { ...BOTTOM_LEFT, size: 58 }),
  ],
};

/** The note is three steps, one a line. */
export const steps = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, lines, text, label, button, card }) => [
    rect([0, 0, 1080, 520], c.accent),
    kicker([80, 100, 640, 42], c.onAccent, LEFT),
    title([76, 165, 600, 280], 128, c.onAccent, LEFT),
    disc([870, 260, 280], c.paper),
    art(0, [870, 260, 170], { color: c.deep, ...moves('pulse') }),
    lines.map((line, i) => [
      disc([122, 690 + i * 160, 84], c.pop),
      label(`${i + 1}`, boxAt([122, 690 + i * 160, 60]), 44, c.deep),
      text(line, [190, 635 + i * 160, 310, 110], 36, c.ink, LEFT),
    ]),
    card([770, 850, 460]),
    button([80, 1170, 920, 104], c.soft, c.ink, { radius: 28 }),
  ],
};

export const signal = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, button, card }) => [
    [1240, 940, 640].map((size, i) =>
      disc([540, 230, size], c.soft, { opacity: 0.4, ...moves('pulse', i / 5, 0.5) }),
    ),
    disc([540, 230, 260], c.accent),
    art(0, [540, 228, 160], { color: c.onAccent }),
    kicker([140, 400, 800, 40]),
    title([80, 446, 920, 150], 124),
    card([540, 850, 460]),
    note([120, 1102, 840, 52], 34),
    button([270, 1180, 540, 96]),
  ],
};

export const rating = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, button, card }) => [
    kicker([140, 96, 800, 42]),
    title([100, 150, 880, 250], 122),
    repeat(5, (i) =>
      shape('star', [233 + i * 126, 425, 110, 105], c.accent, moves('bounce', 1 - i / 8, 0.8)),
    ),
    note([120, 562, 840, 52], 35),
    rect([0, 900, 1080, 450], c.soft),
    card([540, 900, 480]),
    art(0, [160, 900, 190], { rotation: -10 }),
    art(1, [920, 900, 190], { rotation: 10 }),
    button([250, 1185, 580, 100]),
  ],
};
