import { MIN_CONTRAST, QUIET_ZONE } from '../../constants/codes';
import { WHITE, contrastOf, inkOn, isLighter, toRgb } from '../colors/colors';
import { EYE_SHAPES } from './eyeShapes';
import { CODE_FORMATS } from './formats';

// Above this much red, a bar reflects a laser scanner's light as paper does.
const MAX_BAR_RED = 170;

/** Every colour that a code is drawn in, each with its name in the editor. */
function inksOf(format, { fg, gradient, eyeColor }) {
  if (format !== 'qr') return [{ name: 'bar colour', color: fg }];
  const body = gradient
    ? [
        { name: 'gradient’s start', color: gradient.from },
        { name: 'gradient’s end', color: gradient.to },
      ]
    : [{ name: 'foreground', color: fg }];
  return eyeColor ? [...body, { name: 'eye colour', color: eyeColor }] : body;
}

/** What a preview shows behind a code, so that a transparent one is visible in either theme. */
export const backdropOf = (format, style) =>
  style.transparentBg ? inkOn(inksOf(format, style)[0].color) : style.bg;

function colorProblem(format, style, background) {
  const inks = inksOf(format, style);
  const faint = inks.find(({ color }) => contrastOf(color, background) < MIN_CONTRAST);
  if (faint) {
    const ratio = Math.floor(contrastOf(faint.color, background) * 10) / 10;
    const behind = style.transparentBg ? 'what is behind it' : 'the background';
    return `The ${faint.name} has too little contrast with ${behind} (${ratio}:1, needs ${MIN_CONTRAST}:1).`;
  }
  if (inks.some(({ color }) => isLighter(color, background))) {
    return 'Many scanners can’t read a light code on a dark background. Swap the colours.';
  }
  if (CODE_FORMATS[format].isLinear && toRgb(style.fg).r > MAX_BAR_RED) {
    return 'Laser scanners can’t see reddish bars. Choose black, blue or green.';
  }
  return null;
}

/**
 * Why scanners less forgiving than ours may miss a code, most serious first. In a design, `behind`
 * is the colour under a transparent code, and `hasRoom` tells of clear space beyond its margin.
 */
export function styleProblems(format, style, { behind = WHITE, hasRoom = false } = {}) {
  const problems = [colorProblem(format, style, style.transparentBg ? behind : style.bg)];
  if (format === 'qr' && style.margin < QUIET_ZONE && !hasRoom) {
    problems.push(`The margin is under ${QUIET_ZONE} modules. Scanners need that clear space.`);
  }
  const eye = EYE_SHAPES[style.eyeShape];
  if (format === 'qr' && eye.isRisky) {
    problems.push(`Some scanners miss ${eye.label.toLowerCase()} eyes. Rounded ones are safer.`);
  }
  return problems.filter(Boolean);
}
