import { MIN_CONTRAST } from '../../constants/codes';
import { contrastOf, isLighter } from '../colors/colors';
import { CODE_FORMATS } from './formats';
import { styleProblems } from './styleRules';

const FEW_PIXELS = 3;
const SHORT_VALUE = 6;

/** Scanners give a retail code with more or fewer leading zeros, depending on its format. */
function isReadingOf({ format, text }, reading) {
  const plain = (value) => (CODE_FORMATS[format].isGtin ? value.replace(/^0+/, '') : value);
  return plain(reading.text) === plain(text);
}

function likelyCause({ format, text, style }, { exportPixels, isWhole }, readings) {
  if (readings.length > 0) return `Scanners read this as “${readings[0].text}”.`;
  if (exportPixels < FEW_PIXELS) return 'The code has too few pixels. Make it larger.';
  if (!isWhole) return 'The code runs off the edge. Move it further in.';
  if (CODE_FORMATS[format].isLinear && text.length < SHORT_VALUE) {
    return `Scanners ignore so short a ${CODE_FORMATS[format].label} value. Make it longer.`;
  }
  if (format === 'qr' && style.logoUri) {
    return 'The logo, or something on top, hides too much of the code.';
  }
  return 'A test scan failed. Uncover the code, or choose a plainer style.';
}

/** Why a code may not scan, given its close-up, what was `measured` in it and what was read. */
export function problemsOf(code, closeUp, measured, readings) {
  const { format, style } = code;
  const { around, isClear, contrast } = measured;
  const blendsIn = contrastOf(around, style.bg) < MIN_CONTRAST || isLighter(around, style.bg);
  const hasRoom = closeUp.isWhole && isClear && (style.transparentBg || blendsIn);
  const problems = styleProblems(format, style, { behind: around, hasRoom });

  if (closeUp.isMirrored) problems.push('The code is mirrored, which many scanners can’t read.');
  if (problems.length > 0) return problems;
  if (!readings.some((reading) => isReadingOf(code, reading))) {
    return [likelyCause(code, closeUp, readings)];
  }
  if (contrast < MIN_CONTRAST) return ['The code is faded. Make it opaque, with nothing on top.'];
  return [];
}
