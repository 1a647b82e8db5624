import qrLevels from 'qrcode/lib/core/error-correction-level';
import qrModes from 'qrcode/lib/core/mode';
import qrVersions from 'qrcode/lib/core/version';
import { EC_LEVELS } from '../../constants/codes';

const LARGEST_VERSION = 40;

export const byteLength = (text) => new TextEncoder().encode(text).length;

/** A logo hides modules, so it forces level H. The user's own level stays in the style. */
export const levelOf = (style) => (style.logoUri ? 'H' : style.ecLevel);

// Text of only digits, or only capitals and digits, packs tighter than other bytes.
export function capacityFor(payload, level) {
  const tightest = qrModes.getBestModeForData(payload);
  const mode = tightest === qrModes.KANJI ? qrModes.BYTE : tightest;
  return qrVersions.getCapacity(LARGEST_VERSION, qrLevels[level], mode);
}

/** The strongest level at which `payload` fits, if it fits at all. */
const strongestLevelFor = (payload) =>
  Object.keys(EC_LEVELS)
    .reverse()
    .find((level) => byteLength(payload) <= capacityFor(payload, level));

/** Null if the payload fits. Otherwise `{ message }`, with the `level` to use if that mends it. */
export function qrOverflow(payload, style) {
  const [length, level] = [byteLength(payload), levelOf(style)];
  const capacity = capacityFor(payload, level);
  if (length <= capacity) return null;

  const fitting = strongestLevelFor(payload);
  if (!fitting) {
    const most = capacityFor(payload, 'L');
    return { message: `Too long: ${length} bytes, and a QR code holds ${most}. Shorten the text.` };
  }
  if (style.logoUri) {
    const limit = `a code with a logo holds ${capacity}`;
    return {
      message: `Too long: ${length} bytes, and ${limit}. Remove the logo or shorten the text.`,
    };
  }
  const limit = `level ${level} holds ${capacity}`;
  return {
    message: `Too long: ${length} bytes, and ${limit}. Lower the error correction to ${fitting}.`,
    level: fitting,
  };
}
