import { chooseDigits } from './chooseDigits';
import { DIGIT_OFFSETS, DIGIT_SAMPLES, SAMPLES, eanModel } from './eanModel';
import { TYPICAL_BLUR } from './roughFit';
import { descend, sampleSpan } from './warp';

// Draws the guessed code, then in turn adjusts the warp, the optics and the digits until the
// drawing explains the scan line.

const [FEWEST_ROUNDS, MOST_ROUNDS] = [3, 6];
const LIGHTING_REACH = 24;
const LIGHTING_STEP = 12;

function draw({ guards, digits }, patterns) {
  const drawing = guards.slice();
  patterns.forEach((pattern, position) => {
    const [digit, offset] = [digits[position][pattern], DIGIT_OFFSETS[position]];
    for (let at = 0; at < DIGIT_SAMPLES; at += 1) drawing[offset + at] += digit[at];
  });
  return drawing;
}

/** The paper's level and the ink's contrast around one sample, by weighted least squares. */
function lightingAt(middle, darkness, drawing) {
  let [total, x, y, xx, xy] = [0, 0, 0, 0, 0];
  const end = Math.min(SAMPLES, middle + LIGHTING_REACH);
  for (let at = Math.max(0, middle - LIGHTING_REACH); at < end; at += 1) {
    const weight = LIGHTING_REACH - (at > middle ? at - middle : middle - at);
    const drawn = weight * drawing[at];
    total += weight;
    x += drawn;
    y += weight * darkness[at];
    xx += drawn * drawing[at];
    xy += drawn * darkness[at];
  }
  const contrast = Math.max(1e-6, (total * xy - x * y) / (total * xx - x * x));
  return { paper: (y - contrast * x) / total, contrast };
}

/** What the drawing leaves unexplained, in units of the ink's contrast. */
function residualOf(darkness, drawing) {
  const residual = new Float32Array(SAMPLES);
  let next = lightingAt(0, darkness, drawing);
  for (let from = 0; from < SAMPLES; from += LIGHTING_STEP) {
    const { paper, contrast } = next;
    next = lightingAt(Math.min(SAMPLES - 1, from + LIGHTING_STEP), darkness, drawing);
    for (let at = from; at < from + LIGHTING_STEP && at < SAMPLES; at += 1) {
      const share = (at - from) / LIGHTING_STEP;
      const ink = darkness[at] - paper - (next.paper - paper) * share;
      residual[at] = ink / (contrast + (next.contrast - contrast) * share) - drawing[at];
    }
  }
  return residual;
}

function meanSquare(values) {
  let sum = 0;
  for (let at = 0; at < values.length; at += 1) sum += values[at] * values[at];
  return sum / values.length;
}

const opticsOf = ([blur, spread]) => ({ blur: Math.max(0.2, blur), spread: spread / 2 });

/**
 * `{ patterns, blur, error, certainty }`. The error is the root mean square of the residual; the
 * certainty is how much worse the next best reading fits, in mean squares of the residual.
 */
export function fineFit(light, span, rough) {
  let { warp, patterns } = rough;
  let optics = [TYPICAL_BLUR, 0];
  for (let round = 1; ; round += 1) {
    const sampled = sampleSpan(light, span, warp);
    optics = descend(optics, [0.2, 0.1], (values) =>
      meanSquare(residualOf(sampled, draw(eanModel(opticsOf(values)), patterns))),
    ).values;
    const model = eanModel(opticsOf(optics));
    const drawing = draw(model, patterns);
    const residualAt = (knots) => residualOf(sampleSpan(light, span, knots), drawing);
    const steps = [round === 1 ? 0.3 : 0.12];
    const fitted = descend(warp, steps, (knots) => meanSquare(residualAt(knots)));
    const ink = residualAt(fitted.values).map((value, at) => value + drawing[at]);
    const chosen = chooseDigits(ink, model);
    const isSettled = round >= FEWEST_ROUNDS && String(chosen.patterns) === String(patterns);
    [warp, patterns] = [fitted.values, chosen.patterns];
    if (isSettled || round === MOST_ROUNDS) {
      const certainty = chosen.margin / fitted.cost;
      return { patterns, blur: optics[0], error: Math.sqrt(fitted.cost), certainty };
    }
  }
}
