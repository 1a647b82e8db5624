import { LOGO_SHARE } from '../../constants/codes';
import { AppError } from '../AppError';
import { translation } from '../scene/matrix';
import { gradientAcross, groupNode, imageNode, pathNode } from '../scene/nodes';
import { EYE_SIZE, eyePath } from './eyeShapes';
import { MODULE_SHAPES } from './moduleShapes';
import { byteLength, capacityFor, levelOf, qrOverflow } from './qrCapacity';
import { qrModules } from './qrModules';
import { recentResults } from './recentResults';

const LOGO_INSET = 0.4;

// ECI 26 declares UTF-8; without it some scanners read "Grüße" as Japanese. qrcode has no ECI, so
// this is a segment whose length field holds the 26. The patch in patches/ lets it through.
const UTF8_MARK = {
  mode: { bit: 0b0111, ccBits: [8, 8, 8] },
  getLength: () => 26,
  getBitsLength: () => 0,
  write() {},
};

/** The text is one segment, so a code's size follows from its length. A full code has no mark. */
function segmentsOf(payload, level) {
  const bytes = byteLength(payload);
  const isMarked = bytes > payload.length && bytes < capacityFor(payload, level);
  return isMarked ? [UTF8_MARK, { data: payload }] : [{ data: payload }];
}

// Encoding costs far more than drawing, so restyling reuses the modules.
const recallModules = recentResults(64);

function modulesFor(payload, style) {
  const level = levelOf(style);
  return recallModules(level + payload, () => {
    const overflow = qrOverflow(payload, style);
    if (overflow) throw new AppError('too-long', overflow.message);
    return qrModules(segmentsOf(payload, level), level);
  });
}

function clearSquare({ columns, cells }, x, y, side) {
  for (let row = y; row < y + side; row += 1) {
    cells.fill(0, row * columns + x, row * columns + x + side);
  }
}

/** Clears the middle of the grid, and returns the logo that goes there. */
function placeLogo(grid, logoUri) {
  // A code's side is odd, so an odd hole sits exactly in its middle.
  const hole = (Math.floor(grid.columns * LOGO_SHARE) - 1) | 1;
  const start = (grid.columns - hole) / 2;
  clearSquare(grid, start, start, hole);
  const [corner, side] = [start + LOGO_INSET, hole - 2 * LOGO_INSET];
  return imageNode(logoUri, { x: corner, y: corner, width: side, height: side });
}

/** `{ width, height, nodes }` of a QR code and its margin, in modules, with one path a colour. */
export function qrDrawing(payload, style) {
  const { size, data } = modulesFor(payload, style);
  const grid = { columns: size, rows: size, cells: data.slice() };
  const far = size - EYE_SIZE;
  const eyePlaces = [
    [0, 0, 0],
    [far, 0, 1],
    [0, far, 3],
  ];
  for (const [x, y] of eyePlaces) clearSquare(grid, x, y, EYE_SIZE);
  const logo = style.logoUri ? [placeLogo(grid, style.logoUri)] : [];

  const modules = MODULE_SHAPES[style.moduleShape].path(grid);
  const eyes = eyePlaces.map((place) => eyePath(style.eyeShape, ...place)).join('');
  const box = { width: size, height: size };
  const fill = style.gradient ? gradientAcross(box, style.gradient) : style.fg;
  const paths = style.eyeColor
    ? [pathNode(modules, { fill }), pathNode(eyes, { fill: style.eyeColor })]
    : [pathNode(modules + eyes, { fill })];

  const side = size + 2 * style.margin;
  const matrix = translation(style.margin, style.margin);
  return { width: side, height: side, nodes: [groupNode([...paths, ...logo], { matrix })] };
}
