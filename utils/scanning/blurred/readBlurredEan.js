import { canonicalCode } from '../canonicalCode';
import { digitsOf } from './eanModel';
import { fineFit } from './fineFit';
import { roughFits } from './roughFit';
import { findSpans, scanLine } from './scanLine';

// zxing measures bars between thresholded edges, which blur and glare destroy. This reader instead
// fits a blurred drawing of an EAN-13 or UPC-A to the light along each line. The check digit and
// the mirroring take no part in the fit, so that they remain a true test of it.

const LINES = 21;
const LINES_ALONG = 36;
const LINES_TO_AGREE = 3;
const MOST_FITS = 16;
const SPANS_A_LINE = 2;
const LEAD_OVER_RIVAL = 1.5;

// The more blur, the more alike different digits look, and the closer a fit has to be.
const isSound = ({ blur, error, certainty }) =>
  blur <= 1.15 && error <= Math.min(0.12, 0.045 / blur) && certainty >= 25;

function readSpan(light, span) {
  const [best, ...others] = roughFits(light, span)
    .map((rough) => fineFit(light, span, rough))
    .map((fit) => ({ ...fit, text: digitsOf(fit.patterns) }))
    .sort((a, b) => a.error - b.error);
  if (!best) return undefined;
  const isRival = ({ text, error }) =>
    text && text !== best.text && error < best.error * LEAD_OVER_RIVAL;
  return isSound(best) && !others.some(isRival) ? best.text : undefined;
}

/** Every `{ light, span, pointAt }` worth fitting, from the middle line outwards. */
function* candidatesAt(grey, place) {
  const spacing = Math.max(grey.width, grey.height) / LINES_ALONG;
  for (let line = 0; line < LINES; line += 1) {
    const offset = spacing * Math.ceil(line / 2) * (line % 2 ? 1 : -1);
    const { light: seen, middle, pointAt } = scanLine(grey, place, offset);
    // Bare metal bars, as on a can, shine brighter than the paint between them.
    for (const light of seen.length > 0 ? [seen, seen.map((value) => 1 - value)] : []) {
      const spans = findSpans(light, middle).slice(0, SPANS_A_LINE);
      yield* spans.map((span) => ({ light, span, pointAt }));
    }
  }
}

/** `{ format, text, corners }` for the code at a place from `findStripes`, or undefined. */
export function readBlurredEan(grey, place) {
  const readings = [];
  let fits = 0;
  for (const { light, span, pointAt } of candidatesAt(grey, place)) {
    const text = readSpan(light, span);
    if (text) readings.push({ text, ends: [pointAt(span.start), pointAt(span.end)] });
    else if ((fits += 1) === MOST_FITS) break;
    if (readings.length === LINES_TO_AGREE) break;
  }
  const agreeing = readings.filter(({ text }) => text === readings[0].text);
  if (agreeing.length < LINES_TO_AGREE) return undefined;
  const corners = agreeing.flatMap(({ ends }) => ends);
  return { ...canonicalCode({ format: 'ean13', text: agreeing[0].text }), corners };
}
