import { MARGIN, MODULES, SAMPLES, SAMPLES_PER_MODULE } from './eanModel';

// Perspective and curved packs move bars from their even places. A warp is that shift, in
// modules, at evenly spaced knots from one end of the code to the other.

const KNOTS = 9;

/** `lean` is the shift that perspective gives, and `curve` the one that a can gives. */
export const smoothWarp = ([start, end, lean, curve]) =>
  Array.from({ length: KNOTS }, (_, knot) => {
    const t = knot / (KNOTS - 1);
    return start + (end - start) * t + 4 * t * (1 - t) * (lean + 2.6 * curve * (1 - 2 * t));
  });

/** The darkness at each of the model's samples. */
export function sampleSpan(light, { start, end }, warp) {
  const module = (end - start) / MODULES;
  const darkness = new Float32Array(SAMPLES);
  for (let index = 0; index < SAMPLES; index += 1) {
    const place = (index + 0.5) / SAMPLES_PER_MODULE - MARGIN;
    const between = (place / MODULES) * (KNOTS - 1);
    const knot = between < 0 ? 0 : between >= KNOTS - 1 ? KNOTS - 2 : between | 0;
    const shift = warp[knot] + (warp[knot + 1] - warp[knot]) * (between - knot);
    const x = start + (place + shift) * module;
    const at = x < 0 ? 0 : x >= light.length - 1 ? light.length - 2 : x | 0;
    darkness[index] = -(light[at] + (light[at + 1] - light[at]) * (x - at));
  }
  return darkness;
}

/** Nudges one value at a time by each of `steps`, for as long as `costOf(values)` falls. */
export function descend(start, steps, costOf) {
  let best = { values: start, cost: costOf(start) };
  const tryNudge = (index, step) => {
    const values = best.values.map((value, at) => (at === index ? value + step : value));
    const cost = costOf(values);
    if (!(cost < best.cost)) return false;
    best = { values, cost };
    return true;
  };
  for (const step of steps) {
    start.forEach((_, index) => tryNudge(index, step) || tryNudge(index, -step));
  }
  return best;
}
