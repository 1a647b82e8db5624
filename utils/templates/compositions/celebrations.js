import {
  PORTRAIT,
  around,
  boxAt,
  disc,
  edge,
  moves,
  rect,
  repeat,
  rounded,
  shape,
  sparkle,
  tilted,
} from '../parts';

const CORNERS = [
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
];

export const deco = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rect([50, 86, 980, 1178], null, edge(c.accent, 3)),
    rect([86, 50, 908, 1250], null, edge(c.accent, 3)),
    rect([68, 68, 944, 1214], null, edge(c.accent, 1.5)),
    CORNERS.map(([x, y], i) => sparkle([540 + x * 400, 675 + y * 535, 44], c.accent, i / 4)),
    art(0, [540, 195, 110]),
    kicker([200, 282, 680, 38]),
    title([140, 330, 800, 200], 132),
    [350, 575].map((x) => rect([x, 559, 155, 2], c.accent)),
    shape('diamond', boxAt([540, 560, 24]), c.accent),
    note([160, 592, 760, 48], 33),
    card([540, 900, 450], { radius: 0 }),
    action([200, 1160, 680, 46], c.accent, { letterSpacing: 0.06 }),
  ],
};

// Each is a sticker, its spot in the top left corner, and its turn.
const SPRAY = [
  [1, [300, 45, 190], 70],
  [1, [45, 320, 190], 160],
  [2, [205, 85, 150], 20],
  [2, [70, 215, 130], -20],
  [0, [70, 70, 230], 0],
];

export const botanical = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, card }) => {
    const spray = SPRAY.map(([index, spot, rotation], i) =>
      art(index, spot, { rotation, ...moves('swing', i / 5, 0.6) }),
    );
    return [
      rounded([70, 70, 940, 1210], 12, c.soft),
      rect([96, 96, 888, 1158], null, edge(c.accent, 2)),
      spray,
      tilted(180, [540, 675], spray),
      kicker([240, 240, 600, 38]),
      title([170, 292, 740, 230], 136),
      note([180, 535, 720, 48], 33),
      card([540, 850, 460], { radius: 16 }),
      action([270, 1115, 540, 48]),
    ];
  },
};

const CONFETTI = [
  [90, 640],
  [215, 1040],
  [100, 1150],
  [990, 660],
  [880, 1090],
  [985, 1200],
  [180, 1270],
  [860, 700],
];

export const bunting = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, button, card }) => {
    const string = (first) => [
      rect([first - 8, 88, 560, 5], c.ink),
      repeat(4, (i) =>
        shape('triangle', [first + 4 + i * 134, 92, 120, 135], i % 2 ? c.pop : c.accent, {
          rotation: 180,
        }),
      ),
    ];
    return [
      tilted(-9, [540, 90], string(545)),
      tilted(9, [540, 90], string(-8)),
      CONFETTI.map(([x, y], i) =>
        shape('line', [x - 26, y, 52, 16], i % 2 ? c.pop : c.accent, {
          rotation: i * 50 + 25,
          ...moves('spin', i / 8),
        }),
      ),
      kicker([140, 285, 800, 44]),
      title([80, 338, 920, 190], 148),
      note([140, 538, 800, 52], 35),
      card([540, 875, 480]),
      art(0, [155, 850, 220], { rotation: -10, ...moves('float') }),
      art(1, [925, 900, 220], { rotation: 10, ...moves('float', 0.5) }),
      button([270, 1165, 540, 100]),
    ];
  },
};

export const garland = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    [150, 260, 170, 260, 150].map((drop, i) => [
      rect([128 + i * 205, 0, 4, drop - 60], c.accent),
      art(Math.abs(i - 2), [130 + i * 205, drop, 150], moves('swing', i / 5)),
    ]),
    shape('ellipse', [-300, 1040, 1000, 600], c.soft),
    shape('ellipse', [400, 1080, 1000, 600], c.soft),
    [
      [130, 760, 60],
      [215, 930, 36],
      [940, 800, 44],
      [880, 970, 64],
    ].map((spot, i) => sparkle(spot, c.accent, i / 4)),
    kicker([140, 385, 800, 42]),
    title([80, 434, 920, 180], 140),
    note([140, 622, 800, 50], 34),
    card([540, 945, 460]),
    action([140, 1215, 800, 58]),
  ],
};

export const wreath = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, code }) => [
    kicker([140, 70, 800, 40]),
    title([80, 116, 920, 170], 132),
    disc([540, 740, 860], c.soft),
    disc([540, 740, 610], c.paper),
    around([540, 740, 736], 18, (x, y, i) =>
      art(i, [x, y, 108], { rotation: i % 2 ? 12 : -12, ...moves('pulse', (i % 3) / 3) }),
    ),
    code([540, 740, 426]),
    action([140, 1195, 800, 54]),
    note([140, 1254, 800, 46], 30),
  ],
};

export const sweetheart = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    shape('heart', [30, 345, 1020, 900], c.soft, moves('pulse', 0, 0.25)),
    shape('heart', [80, 385, 920, 815], c.accent),
    card([540, 745, 420], { radius: 32 }),
    kicker([140, 80, 800, 40]),
    title([80, 128, 920, 190], 140),
    art(0, [150, 1090, 170], { rotation: -14, ...moves('float') }),
    art(1, [930, 1090, 170], { rotation: 14, ...moves('float', 0.5) }),
    action([380, 978, 320, 80], c.onAccent, { size: 32 }),
    note([120, 1262, 840, 48], 33),
  ],
};

export const marquee = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, button, card }) => {
    const bulb = (x, y, i) => disc([x, y, 30], c.bg, moves('fade', (i % 2) / 2));
    return [
      rounded([60, 70, 960, 560], 48, c.accent),
      rounded([130, 140, 820, 420], 16, c.paper),
      repeat(10, (i) => [bulb(108 + i * 96, 106, i), bulb(108 + i * 96, 594, i + 1)]),
      repeat(4, (i) => [bulb(96, 204 + i * 97, i + 1), bulb(984, 204 + i * 97, i)]),
      kicker([180, 178, 720, 40], c.deep),
      title([170, 228, 740, 235], 150, c.deep),
      note([180, 476, 720, 48], 33, c.deep),
      card([540, 915, 470], { radius: 24 }),
      art(0, [160, 915, 200], { rotation: -10 }),
      art(1, [920, 915, 200], { rotation: 10 }),
      button([305, 1190, 470, 92], c.pop, c.deep, { radius: 20 }),
    ];
  },
};
