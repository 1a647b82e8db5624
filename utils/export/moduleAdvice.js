import { EXPORT_SIZE, MIN_MODULE_MM, MODULE_PIXELS, POINTS_PER_MM } from '../../constants/export';
import { CODE_FORMATS } from '../codes/formats';
import { scaleOf } from '../scene/matrix';
import { findCodes } from '../scene/nodes';
import { lengthIn } from './lengths';
import { largestPrintMm } from './pageLayout';

// Advice is `{ message, fix? }`. A fix is `{ label, changes }`, to be made to the sheet's values.

const EPSILON = 1e-6;
const ENLARGE_CODE = 'Make the code larger in the design, or shorten its content.';

const longSideOf = ({ width, height }) => Math.max(width, height);

/** The scene's long side at which every code's modules reach `wanted(code)`. */
const sideFor = (scene, wanted) =>
  Math.max(
    0,
    ...findCodes(scene).map(
      (code) => (wanted(code) * longSideOf(scene)) / (code.moduleSize * scaleOf(code.matrix)),
    ),
  ) - EPSILON;

/** The long side, in millimetres, from which a print of the scene scans. */
export const smallestPrintMm = (scene) =>
  sideFor(
    scene,
    ({ format }) => MIN_MODULE_MM[CODE_FORMATS[format].isLinear ? 'linear' : 'matrix'],
  );

/** The fix that gives modules ample pixels, if `size` gives them fewer and can still grow. */
export function largerSizeFix(scene, size) {
  const ample = sideFor(scene, () => MODULE_PIXELS.ample);
  if (size >= ample || size === EXPORT_SIZE.max) return undefined;
  const preset = EXPORT_SIZE.presets.find((choice) => choice >= ample) ?? EXPORT_SIZE.max;
  return { label: `Use ${preset} px`, changes: { size: String(preset) } };
}

export function pixelAdvice(scene, size) {
  const least = sideFor(scene, () => MODULE_PIXELS.least);
  if (size >= least) return undefined;
  const message = `${size} px is too small for this much detail.`;
  return least > EXPORT_SIZE.max
    ? { message: `${message} ${ENLARGE_CODE}` }
    : { message, fix: largerSizeFix(scene, size) };
}

export function printAdvice(scene, { page = 'fit', size, printMm, unit = 'mm' }) {
  const least = smallestPrintMm(scene);
  if ((page === 'fit' ? size / POINTS_PER_MM : printMm) >= least) return undefined;
  const enough = lengthIn(unit, Math.ceil(least), Math.ceil);
  const message = `Printed this small, the code is too fine to scan. It needs ${enough} ${unit}.`;

  const points = Math.ceil(least * POINTS_PER_MM);
  const isReachable =
    page === 'fit' ? points <= EXPORT_SIZE.max : Math.ceil(least) < largestPrintMm(scene, page);
  if (!isReachable) return { message: `${message} ${ENLARGE_CODE}` };
  const fix =
    page === 'fit'
      ? { label: `Use ${points} px`, changes: { size: String(points) } }
      : { label: `Use ${enough} ${unit}`, changes: { printSize: String(enough) } };
  return { message, fix };
}
