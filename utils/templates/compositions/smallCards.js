import {
  BOTTOM_LEFT,
  CARD,
  LEFT,
  PORTRAIT,
  SQUARE,
  TOP_LEFT,
  disc,
  edge,
  moves,
  rect,
  repeat,
  rounded,
  shape,
} from '../parts';

export const cardPanel = {
  size: CARD,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rect([610, 0, 440, 600], c.accent),
    art(0, [108, 108, 88], moves('swing')),
    title([62, 200, 510, 110], 80, c.ink, BOTTOM_LEFT),
    kicker([64, 318, 510, 32], c.accent, LEFT),
    note([64, 430, 510, 110], 27, c.ink, BOTTOM_LEFT),
    card([830, 272, 350], { radius: 20 }),
    action([650, 472, 360, 38], c.onAccent),
  ],
};

export const cardFramed = {
  size: CARD,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rect([28, 28, 994, 544], null, edge(c.accent, 3)),
    rect([40, 40, 970, 520], null, edge(c.accent, 1)),
    art(0, [330, 135, 80], moves('pulse')),
    title([80, 188, 500, 115], 80),
    kicker([80, 310, 500, 30]),
    rect([290, 372, 80, 2], c.accent),
    note([80, 398, 500, 110], 26),
    card([790, 275, 350], { radius: 0 }),
    action([615, 472, 350, 36], c.accent),
  ],
};

export const cardDiscs = {
  size: CARD,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    disc([440, 30, 260], c.pop),
    disc([20, 330, 940], c.accent),
    disc([1050, 600, 240], c.soft),
    card([235, 280, 350], { radius: 32 }),
    action([60, 478, 350, 38], c.onAccent),
    art(0, [940, 110, 96], moves('float')),
    title([543, 190, 450, 115], 80, c.ink, BOTTOM_LEFT),
    kicker([545, 312, 450, 32], c.accent, LEFT),
    note([545, 392, 430, 110], 27, c.ink, TOP_LEFT),
  ],
};

export const cardBand = {
  size: CARD,
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rect([0, 0, 1050, 300], c.accent),
    rect([0, 300, 1050, 14], c.pop),
    title([60, 85, 540, 120], 88, c.onAccent, BOTTOM_LEFT),
    kicker([62, 214, 540, 32], c.onAccent, LEFT),
    disc([122, 455, 120], c.soft),
    art(0, [122, 455, 70], moves('pulse')),
    note([206, 395, 410, 120], 26, c.ink, LEFT),
    card([815, 280, 360], { radius: 24, ...edge(c.pop, 6) }),
    action([635, 484, 360, 38]),
  ],
};

export const cardUpright = {
  size: [600, 1050],
  draw: ({ c, art, kicker, title, note, action, card }) => [
    shape('arch', [50, 480, 500, 620], c.accent),
    art(0, [300, 115, 110], moves('float')),
    title([55, 188, 490, 110], 78),
    kicker([40, 304, 520, 30]),
    note([40, 358, 520, 100], 26),
    card([300, 775, 350], { radius: 24 }),
    action([90, 968, 420, 36], c.onAccent),
  ],
};

export const lanyard = {
  size: PORTRAIT,
  draw: ({ c, art, kicker, title, note, action, code }) => [
    rect([0, 0, 1080, 1350], c.soft),
    rounded([180, 150, 720, 1130], 48, c.paper),
    rounded([180, 150, 720, 260], 48, c.accent),
    rect([180, 330, 720, 90], c.accent),
    shape('line', [445, 195, 190, 36], c.soft),
    rounded([480, -40, 120, 256], 14, c.pop),
    art(0, [540, 85, 76], { color: c.deep, ...moves('pulse') }),
    kicker([230, 295, 620, 60], c.onAccent),
    title([220, 455, 640, 150], 112, c.deep),
    note([230, 610, 620, 50], 34, c.deep),
    code([540, 915, 480]),
    action([230, 1170, 620, 52], c.deep),
  ],
};

export const stripLabel = {
  size: [1200, 500],
  draw: ({ c, art, kicker, title, note, action, card }) => [
    rounded([20, 20, 1160, 460], 40, null, edge(c.accent, 6)),
    card([250, 250, 400], { radius: 20 }),
    kicker([495, 72, 520, 34], c.accent, LEFT),
    art(0, [1090, 105, 96], moves('swing')),
    title([492, 158, 640, 125], 100, c.ink, LEFT),
    note([495, 290, 640, 44], 29, c.ink, LEFT),
    rect([495, 362, 640, 3], c.accent),
    action([495, 386, 640, 44], c.accent, LEFT),
  ],
};

export const jarLabel = {
  size: SQUARE,
  draw: ({ c, art, kicker, title, note, action, code }) => [
    repeat(6, (i) => [
      rect([45 + i * 180, 0, 90, 1080], c.accent, { opacity: 0.3 }),
      rect([0, 45 + i * 180, 1080, 90], c.accent, { opacity: 0.3 }),
    ]),
    rounded([170, 70, 740, 940], 150, c.paper),
    rounded([192, 92, 696, 896], 130, null, edge(c.deep, 3)),
    art(0, [540, 185, 124], { color: c.deep, ...moves('swing') }),
    kicker([260, 264, 560, 32], c.deep),
    title([230, 302, 620, 130], 100, c.deep),
    note([240, 438, 600, 42], 28, c.deep),
    code([540, 692, 400]),
    action([290, 898, 500, 42], c.deep),
  ],
};
