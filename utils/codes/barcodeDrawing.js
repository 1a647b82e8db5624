import { AppError } from '../AppError';
import { once } from '../once';
import { translation } from '../scene/matrix';
import { groupNode, pathNode, rectPath } from '../scene/nodes';
import { CAP_HEIGHT, LINE_HEIGHT, captionPath, hasCaption } from './caption';
import { CODE_FORMATS } from './formats';
import { outlinePath } from './outline';
import { byteLength } from './qrCapacity';
import { recentResults } from './recentResults';

// Lengths are in modules. bwip-js gives the bare symbol, so the quiet zones are added here.
const LINEAR_QUIET_ZONE = { x: 11, y: 6 };
const MATRIX_QUIET_ZONE = 2;
const BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT_SHARE = 0.2;
const GUARD_DROP = 5;
const DIGIT_PITCH = 7;
const CAPTION_GAP = 2;

// No symbol holds more, and the encoders take long to find that out.
const MAX_BYTES = 3832;

// This build needs a browser only to draw on a canvas. Unlike 'generic', Node can require it too.
const loadEncoder = once(async () => (await import('bwip-js/browser')).default);
const recallSymbol = recentResults(64);

/** Text beyond ASCII is marked as UTF-8 (ECI 26), or scanners would read it as Latin-1. */
function encoderInput(value) {
  if (byteLength(value) === value.length) return { text: value };
  const bytes = String.fromCharCode(...new TextEncoder().encode(value));
  return { text: `^ECI000026${bytes.replace(/\^/g, '^^')}`, binarytext: true, parsefnc: true };
}

function encode(bwip, { label, encoder, capacity }, value) {
  const tooLong = (cause) => {
    const limit = `${label} holds about ${capacity}`;
    const message = `Too long: ${byteLength(value)} bytes, and ${limit}. Shorten the text.`;
    return new AppError('too-long', message, { cause });
  };
  if (byteLength(value) > MAX_BYTES) throw tooLong();
  try {
    return bwip.raw({ ...encoder, ...encoderInput(value) })[0];
  } catch (cause) {
    if (byteLength(value) > capacity) throw tooLong(cause);
    const reason = cause.message.replace(/^bwipp\.\S+ /, '');
    throw new AppError('invalid-value', `${label} can't hold this value. ${reason}.`, { cause });
  }
}

/** `[{ x, width }]` from the widths of bar, space, bar… */
function barsOf(widths, wideBar) {
  const bars = [];
  let x = 0;
  widths.forEach((given, index) => {
    const width = wideBar && given > 1 ? wideBar : given;
    if (index % 2 === 0) bars.push({ x, width });
    x += width;
  });
  return bars;
}

function retailCaption(FontLib, value, digitGroups, top) {
  const baseline = top + CAPTION_GAP + DIGIT_PITCH * CAP_HEIGHT;
  const digits = [...value];
  const groups = digitGroups.map(([count, x]) =>
    captionPath(FontLib, digits.splice(0, count).join(''), { x, baseline, pitch: DIGIT_PITCH }),
  );
  return { d: groups.join(''), height: Math.ceil(baseline - top) };
}

function centeredCaption(FontLib, value, { width, top, widestPitch }) {
  const pitch = Math.min(widestPitch, width / value.length);
  const x = (width - pitch * value.length) / 2;
  const baseline = top + CAPTION_GAP + pitch * CAP_HEIGHT;
  const d = captionPath(FontLib, value, { x, baseline, pitch });
  return { d, height: Math.ceil(CAPTION_GAP + pitch * LINE_HEIGHT) };
}

function linearSymbol({ sbs }, { wideBar, digitGroups }, caption) {
  const bars = barsOf(sbs, wideBar);
  const last = bars[bars.length - 1];
  const width = last.x + last.width;
  const height = Math.max(BAR_HEIGHT, Math.round(width * MIN_BAR_HEIGHT_SHARE));
  // A retail code's guard bars reach down between its printed digits.
  const isGuard = ({ x }) => caption && digitGroups?.every(([, from, to]) => x < from || x >= to);
  const d = bars
    .map((bar) => rectPath(bar.x, 0, bar.width, height + (isGuard(bar) ? GUARD_DROP : 0)))
    .join('');
  return { d, width, height, quiet: LINEAR_QUIET_ZONE, widestPitch: height / 8 };
}

function matrixSymbol({ pixs, pixx: columns, pixy: rows }) {
  // PDF417 lists each row once, though it is drawn several modules high.
  const rowHeight = (rows * columns) / pixs.length;
  const cells = Uint8Array.from({ length: rows * columns }, (_, cell) => {
    const row = Math.floor(cell / columns / rowHeight);
    return pixs[row * columns + (cell % columns)];
  });
  const quiet = { x: MATRIX_QUIET_ZONE, y: MATRIX_QUIET_ZONE };
  const d = outlinePath({ columns, rows, cells });
  return { d, width: columns, height: rows, quiet, widestPitch: Math.min(5, columns / 10) };
}

/** `{ width, height, nodes }` of a barcode with its quiet zones and printed value, in modules. */
export async function barcodeDrawing(formatId, value, style) {
  const bwip = await loadEncoder();
  const format = CODE_FORMATS[formatId];
  const encoded = recallSymbol(`${formatId} ${value}`, () => encode(bwip, format, value));
  const isCaptioned = style.showText && hasCaption(formatId, value);
  const { d, width, height, quiet, widestPitch } = format.isLinear
    ? linearSymbol(encoded, format, isCaptioned)
    : matrixSymbol(encoded);

  let caption = { d: '', height: 0 };
  if (isCaptioned) {
    caption = format.digitGroups
      ? retailCaption(bwip.FontLib, value, format.digitGroups, height)
      : centeredCaption(bwip.FontLib, value, { width, top: height, widestPitch });
  }
  const ink = pathNode(d + caption.d, { fill: style.fg });
  return {
    width: width + 2 * quiet.x,
    height: height + caption.height + 2 * quiet.y,
    nodes: [groupNode([ink], { matrix: translation(quiet.x, quiet.y) })],
  };
}
