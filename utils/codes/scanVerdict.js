import { MIN_CONTRAST } from '../../constants/codes';
import { MODULE_PIXELS } from '../../constants/export';
import { contrastOf, isLighter } from '../colors/colors';
import { canonicalCode } from '../scanning/canonicalCode';
import { CODE_FORMATS } from './formats';
import { styleProblems } from './styleRules';

const TOO_SMALL = 'The code has too few pixels. Make it larger.';

function likelyCause({ format, style }, { exportPixels, isWhole }, readings) {
  if (readings.length > 0) return `Scanners read this as “${readings[0].text}”.`;
  if (exportPixels < MODULE_PIXELS.ample) return TOO_SMALL;
  if (!isWhole) return 'The code runs off the edge. Move it further in.';
  if (format === 'qr' && style.logoUri) {
    return 'The logo, or something on top, hides too much of the code.';
  }
  return 'A test scan failed. Uncover the code, or choose a plainer style.';
}

/** Why a code may not scan, given its close-up, what was `measured` in it and what was read. */
export function problemsOf(code, closeUp, measured, readings) {
  const { format, text, style } = code;
  const { label, shortest } = CODE_FORMATS[format];
  const { around, isClear, contrast } = measured;
  const blendsIn = contrastOf(around, style.bg) < MIN_CONTRAST || isLighter(around, style.bg);
  const hasRoom = closeUp.isWhole && isClear && (style.transparentBg || blendsIn);
  const problems = styleProblems(format, style, { behind: around, hasRoom });

  if (closeUp.exportPixels < MODULE_PIXELS.least) problems.push(TOO_SMALL);
  if (closeUp.isMirrored) problems.push('The code is mirrored, which many scanners can’t read.');
  if (text.length < shortest) {
    problems.push(`Scanners ignore ${label} values under ${shortest} characters. Make it longer.`);
  }
  if (problems.length > 0) return problems;
  if (!readings.some((reading) => reading.text === canonicalCode(code).text)) {
    return [likelyCause(code, closeUp, readings)];
  }
  if (contrast < MIN_CONTRAST) return ['The code is faded. Make it opaque, with nothing on top.'];
  return [];
}
