import {
  BOTTOM_LEFT,
  LEFT,
  PORTRAIT,
  SQUARE,
  TOP_LEFT,
  dashes,
  disc,
  edge,
  moves,
  rect,
  repeat,
  rounded,
  shape,
  tilted,
} from '../parts';

export const ticket = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, code }) => [
    rect([0, 0, 1080, 1350], c.soft),
    rounded([130, 500, 820, 770], 44, c.paper),
    rounded([130, 80, 820, 520], 44, c.accent),
    rect([130, 400, 820, 230], c.accent),
    repeat(15, (i) => disc([204 + i * 48, 630, 20], c.paper)),
    [130, 950].map((x) => disc([x, 630, 90], c.soft)),
    kicker([195, 170, 510, 40], c.onAccent, LEFT),
    art(0, [815, 195, 140], { color: c.onAccent, ...moves('swing') }),
    title([192, 275, 690, 235], 124, c.onAccent, BOTTOM_LEFT),
    note([195, 528, 690, 48], 33, c.onAccent, LEFT),
    code([540, 915, 490]),
    action([195, 1168, 690, 54], c.deep),
  ],
};

export const snapshot = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, code }) => [
    rect([215, 455, 650, 740], c.pop, { rotation: 6 }),
    tilted(
      -4,
      [540, 820],
      [
        rect([215, 450, 650, 740], c.paper),
        rect([255, 490, 570, 570], null, edge(c.pop, 4)),
        code([540, 775, 550]),
        action([255, 1082, 570, 84], c.deep, { font: 'caveat', size: 68 }),
        rect([430, 415, 220, 64], c.accent, { opacity: 0.85, rotation: 3 }),
      ],
    ),
    kicker([140, 90, 800, 42]),
    title([80, 145, 920, 220], 150),
    art(0, [135, 1090, 210], { rotation: -14, ...moves('swing') }),
    art(1, [940, 490, 190], { rotation: 14, ...moves('swing', 0.5) }),
    note([120, 1250, 840, 50], 33),
  ],
};

export const receipt = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, code }) => [
    rect([0, 0, 1080, 1350], c.accent),
    repeat(10, (i) => shape('diamond', [190 + i * 70, 1190, 70, 70], c.paper)),
    rounded([140, 70, 800, 60], 30, c.pop),
    rect([190, 100, 700, 1125], c.paper),
    art(0, [540, 225, 140], { color: c.deep, ...moves('pulse') }),
    kicker([240, 320, 600, 38], c.deep),
    title([230, 368, 620, 170], 104, c.deep),
    dashes([240, 560, 600, 4], 12, c.deep),
    code([540, 805, 460]),
    rect([240, 1045, 600, 3], c.deep),
    action([240, 1072, 600, 52], c.deep),
    note([240, 1132, 600, 44], 29, c.deep),
  ],
};

export const hangTag = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    tilted(
      5,
      [540, 700],
      [
        shape('hexagon', [220, 130, 640, 400], c.accent),
        rect([220, 329, 640, 100], c.accent),
        rounded([220, 330, 640, 940], 36, c.accent),
        disc([540, 215, 76], c.bg, edge(c.pop, 14)),
        shape('line', [535, -80, 10, 295], c.ink),
        kicker([270, 305, 540, 38], c.onAccent),
        title([260, 355, 560, 230], 116, c.onAccent),
        note([260, 595, 560, 46], 30, c.onAccent),
        card([540, 905, 470], { radius: 24 }),
        action([260, 1175, 560, 52], c.onAccent),
      ],
    ),
    art(0, [150, 230, 210], { rotation: -14, ...moves('swing') }),
    art(1, [950, 1190, 180], { rotation: 14, ...moves('swing', 0.5) }),
  ],
};

export const envelope = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, code }) => [
    shape('triangle', [90, 430, 900, 401], c.pop),
    rect([90, 830, 900, 440], c.pop),
    rounded([190, 80, 700, 1100], 20, c.paper, edge(c.soft, 4)),
    kicker([240, 145, 600, 38], c.deep),
    title([230, 192, 620, 200], 118, c.deep),
    note([230, 398, 620, 46], 30, c.deep),
    code([540, 675, 450]),
    shape('triangle', [95, 825, 440, 450], c.accent, { rotation: 90 }),
    shape('triangle', [545, 825, 440, 450], c.accent, { rotation: -90 }),
    rect([90, 1049, 900, 221], c.accent),
    disc([540, 1050, 170], c.pop),
    art(0, [540, 1050, 104], { color: c.deep, ...moves('pulse') }),
    action([160, 1170, 760, 58], c.onAccent),
  ],
};

export const notebook = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rect([0, 0, 1080, 1350], c.accent),
    rounded([70, 70, 940, 1210], 28, c.paper),
    repeat(7, (i) => rect([70, 640 + i * 90, 940, 3], c.pop, { opacity: 0.6 })),
    repeat(8, (i) => shape('line', [30, 150 + i * 147, 100, 22], c.pop)),
    kicker([190, 150, 740, 40], c.deep, LEFT),
    title([186, 205, 750, 280], 144, c.deep, LEFT),
    note([190, 505, 740, 56], 36, c.deep, LEFT),
    tilted(
      -3,
      [425, 890],
      [card([425, 890, 480], { radius: 12, ...edge(c.deep, 5) }), rect([335, 612, 180, 48], c.pop)],
    ),
    art(0, [835, 770, 220], { rotation: 10, color: c.deep, ...moves('swing') }),
    art(1, [845, 1020, 160], { rotation: -8, color: c.deep, ...moves('swing', 0.5) }),
    action([190, 1188, 740, 70], c.deep, { ...LEFT, font: 'caveat', size: 58 }),
  ],
};

export const postage = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, note, action, code }) => [
    rect([0, 0, 1080, 1080], c.accent),
    rect([90, 90, 900, 900], c.paper),
    repeat(10, (i) => {
      const [on, back] = [90 + i * 90, 990 - i * 90];
      const holes = [
        [on, 90],
        [990, on],
        [back, 990],
        [90, back],
      ];
      return holes.map(([x, y]) => disc([x, y, 46], c.accent));
    }),
    rect([150, 150, 780, 350], c.soft),
    kicker([190, 190, 460, 34], c.accent, LEFT),
    title([186, 238, 470, 230], 104, c.ink, BOTTOM_LEFT),
    art(0, [785, 325, 220], moves('swing')),
    code([735, 735, 430]),
    note([165, 560, 340, 200], 34, c.deep, TOP_LEFT),
    rect([165, 785, 80, 6], c.deep),
    action([165, 805, 340, 110], c.deep, { ...BOTTOM_LEFT, size: 40 }),
  ],
};

export const coupon = {
  size: [1500, 750],
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rounded([50, 50, 1400, 650], 40, c.accent),
    [50, 700].map((y) => disc([880, y, 90], c.bg)),
    dashes([877, 125, 6, 500], 11, c.onAccent),
    art(0, [175, 175, 110], { color: c.onAccent, ...moves('pulse') }),
    kicker([255, 153, 560, 44], c.onAccent, LEFT),
    title([116, 255, 700, 290], 176, c.onAccent, LEFT),
    note([120, 570, 700, 56], 36, c.onAccent, LEFT),
    card([1165, 335, 470], { radius: 24 }),
    action([930, 600, 470, 54], c.onAccent),
  ],
};
