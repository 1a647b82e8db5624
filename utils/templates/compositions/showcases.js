import {
  BOTTOM_LEFT,
  LANDSCAPE,
  LEFT,
  PORTRAIT,
  STORY,
  TOP_LEFT,
  around,
  disc,
  edge,
  moves,
  rect,
  rounded,
  shape,
  star,
  tilted,
} from '../parts';

export const mascot = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, button, code }) => [
    disc([540, 760, 960], c.soft),
    kicker([140, 76, 800, 42]),
    title([80, 124, 920, 170], 134),
    art(0, [540, 495, 380], moves('float', 0, 0.5)),
    rounded([295, 630, 490, 490], 48, c.paper, edge(c.accent, 10)),
    code([540, 875, 442]),
    art(1, [160, 800, 150], { rotation: -16, ...moves('swing') }),
    art(2, [920, 960, 150], { rotation: 16, ...moves('swing', 0.5) }),
    button([295, 1146, 490, 88]),
    note([120, 1256, 840, 46], 31),
  ],
};

export const handset = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, button, code }) => [
    disc([540, 1130, 1160], c.soft),
    kicker([140, 80, 800, 42]),
    title([80, 130, 920, 190], 132),
    note([120, 330, 840, 52], 35),
    rounded([255, 450, 570, 1060], 90, c.paper, edge(c.deep, 22)),
    shape('line', [465, 498, 150, 40], c.deep),
    art(0, [540, 635, 120], { color: c.deep }),
    code([540, 945, 480]),
    button([320, 1200, 440, 92]),
    art(1, [130, 880, 170], { rotation: -12, ...moves('float') }),
    art(2, [950, 1080, 170], { rotation: 12, ...moves('float', 0.5) }),
  ],
};

export const split = {
  size: LANDSCAPE,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rect([820, 0, 680, 1000], c.accent),
    art(0, [180, 190, 180], moves('swing')),
    kicker([90, 350, 660, 42], c.accent, LEFT),
    title([86, 405, 670, 340], 152, c.ink, LEFT),
    rect([90, 775, 110, 8], c.pop),
    note([90, 812, 660, 110], 37, c.ink, TOP_LEFT),
    card([1160, 450, 520]),
    action([880, 755, 560, 62], c.onAccent),
  ],
};

export const record = {
  size: LANDSCAPE,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rect([0, 0, 1500, 1000], c.soft),
    disc([1030, 500, 800], '#151515'),
    [700, 600, 500].map((size) => disc([1030, 500, size], null, edge('#3A3A3A', 4))),
    disc([1030, 500, 300], c.pop),
    art(0, [1030, 500, 170], { color: c.deep, ...moves('spin') }),
    rounded([70, 70, 790, 860], 16, c.accent),
    kicker([125, 120, 680, 38], c.onAccent, LEFT),
    title([121, 175, 680, 225], 132, c.onAccent, LEFT),
    card([345, 655, 440], { radius: 12 }),
    note([598, 435, 220, 240], 30, c.onAccent, TOP_LEFT),
    action([598, 695, 220, 180], c.onAccent, { ...BOTTOM_LEFT, size: 40 }),
  ],
};

export const signpost = {
  size: LANDSCAPE,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    kicker([90, 90, 1100, 44], c.accent, LEFT),
    title([84, 145, 1060, 220], 180, c.ink, LEFT),
    art(0, [1315, 215, 190]),
    shape('arrow', [90, 480, 740, 330], c.accent, moves('slide', 0, 0.3)),
    action([130, 610, 520, 70], c.onAccent),
    note([90, 840, 740, 70], 38, c.ink, LEFT),
    card([1155, 660, 510], edge(c.accent, 8)),
  ],
};

export const sunburst = {
  size: STORY,
  draw: ({ c, art, kicker, title, note, button, card }) => [
    around([540, 1150, 1400], 14, (x, y, i, degrees) =>
      shape('triangle', [x - 160, y - 700, 320, 1400], c.soft, { rotation: degrees + 180 }),
    ),
    kicker([100, 200, 880, 54]),
    title([80, 275, 920, 380], 190),
    note([120, 675, 840, 64], 44),
    card([540, 1150, 680], { radius: 56, ...edge(c.accent, 14) }),
    art(0, [180, 1690, 260], { rotation: -14, ...moves('bounce', 0, 0.6) }),
    art(1, [900, 1690, 260], { rotation: 14, ...moves('bounce', 0.5, 0.6) }),
    button([320, 1540, 440, 110]),
  ],
};

export const orbit = {
  size: STORY,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    disc([540, 1230, 1040], c.accent, { gradient: { from: c.accent, to: c.pop, angle: 60 } }),
    kicker([90, 170, 900, 50], c.accent, LEFT),
    title([84, 240, 910, 330], 170, c.ink, LEFT),
    note([90, 585, 620, 120], 42, c.ink, TOP_LEFT),
    card([540, 1230, 660], { radius: 64 }),
    [
      [900, 730],
      [140, 1690],
    ].map(([x, y], i) => [
      disc([x, y, 220], c.paper, moves('float', i / 2, 0.6)),
      art(i, [x, y, 132], { color: c.deep, ...moves('float', i / 2) }),
    ]),
    action([270, 1790, 720, 68], c.ink, { align: 'right' }),
  ],
};

export const tapes = {
  size: STORY,
  draw: ({ c, art, kicker, title, note, button, card }) => {
    const tape = (y, degrees, fill, color, phase) =>
      tilted(
        degrees,
        [540, y],
        [
          rect([-120, y - 60, 1320, 120], fill),
          kicker([230, y - 28, 620, 56], color),
          [130, 950].map((x) => star([x, y, 70], 8, 0.5, color, moves('spin', phase))),
        ],
      );
    return [
      rect([-120, 130, 1320, 120], c.soft, { rotation: 7 }),
      tape(190, -7, c.accent, c.onAccent, 0),
      rect([-120, 1700, 1320, 120], c.soft, { rotation: -6 }),
      tape(1760, 6, c.pop, c.deep, 0.5),
      title([70, 350, 940, 380], 230),
      note([100, 740, 880, 64], 44),
      card([540, 1170, 640], { radius: 16 }),
      art(0, [112, 1040, 170], { rotation: -12, ...moves('pulse') }),
      art(1, [968, 1320, 170], { rotation: 12, ...moves('pulse', 0.5) }),
      button([220, 1520, 640, 104], c.ink, c.bg, { radius: 16 }),
    ];
  },
};
