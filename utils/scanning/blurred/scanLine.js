import { MODULES } from './eanModel';

const BAND = [-3, -2, -1, 0, 1, 2, 3];
const SWING_SHARE = 0.08;
const MIN_SWING = 0.02;
const QUIET_MODULES = 4.5;
const WIDEST_MODULES = 11;
const MIN_MODULE_PX = 1.1;

// An EAN-13 has 30 bars. Blur merges some of them, and noise can add a few.
const [FEWEST_BARS, MOST_BARS] = [13, 34];

/**
 * The light along a line across the bars, `offset` pixels from `place`, averaged over a narrow
 * band. Values are squared, because blur mixes light and not its gamma-encoded values.
 */
export function scanLine({ width, height, data }, { x, y, angle }, offset) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const reach = Math.ceil(Math.hypot(width, height));
  const light = [];
  let first;
  const pointAt = (along) => [x + along * cos - offset * sin, y + along * sin + offset * cos];
  for (let along = -reach; along <= reach; along += 1) {
    const [middleX, middleY] = pointAt(along);
    if (middleX < 0 || middleY < 0 || middleX > width - 1 || middleY > height - 1) continue;
    first ??= along;
    let sum = 0;
    for (const side of BAND) {
      const px = Math.min(width - 1.001, Math.max(0, middleX - side * sin));
      const py = Math.min(height - 1.001, Math.max(0, middleY + side * cos));
      const [right, down, at] = [px % 1, py % 1, Math.floor(py) * width + Math.floor(px)];
      const upper = data[at] + (data[at + 1] - data[at]) * right;
      const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * right;
      sum += upper + (lower - upper) * down;
    }
    light.push((sum / BAND.length / 255) ** 2);
  }
  return { light, middle: -(first ?? 0), pointAt: (index) => pointAt(first + index) };
}

/** The indexes of the peaks and troughs, in turn, that differ by at least `swing`. */
function turningPoints(values, swing) {
  const turns = [];
  let [highest, lowest, direction] = [0, 0, 0];
  values.forEach((value, index) => {
    if (value > values[highest]) highest = index;
    if (value < values[lowest]) lowest = index;
    if (direction >= 0 && values[highest] - value > swing) {
      turns.push(highest);
      [lowest, direction] = [index, -1];
    } else if (direction <= 0 && value - values[lowest] > swing) {
      turns.push(lowest);
      [highest, direction] = [index, 1];
    }
  });
  return [...turns, direction > 0 ? highest : lowest];
}

/** Where the light passes halfway between one turning point and the next. */
function edgesOf(light, turns) {
  return turns.slice(1).map((to, index) => {
    const isFalling = light[turns[index]] > light[to];
    const [peak, dark, farPeak, step] = isFalling
      ? [turns[index], to, turns[index + 2], -1]
      : [to, turns[index], turns[index - 1], 1];
    // Beyond a quiet zone the peak may be something much brighter, which is no part of this edge.
    const heightOf = (turn) => light[turn ?? peak] - light[dark];
    const half = light[dark] + Math.min(heightOf(peak) / 2, 1.5 * heightOf(farPeak));
    let at = dark;
    while (light[at + step] < half) at += step;
    return { at: at + (step * (half - light[at])) / (light[at + step] - light[at]), isFalling };
  });
}

/** Stretches `{ start, end }` that could be an EAN-13 with its quiet zones, likeliest first. */
export function findSpans(light, middle) {
  const levels = light.map((value) => Math.log(value + 0.002));
  const reach = Math.round(light.length / 8);
  const near = levels.slice(Math.max(0, middle - reach), middle + reach).sort((a, b) => a - b);
  const contrast = near[Math.floor(near.length * 0.95)] - near[Math.floor(near.length * 0.05)];
  const edges = edgesOf(light, turningPoints(levels, Math.max(MIN_SWING, SWING_SHARE * contrast)));
  const gapBefore = (index) => (edges[index]?.at ?? light.length) - (edges[index - 1]?.at ?? 0);

  const spans = [];
  edges.forEach(({ at: start, isFalling }, first) => {
    if (!isFalling || start > middle) return;
    let widest = 0;
    for (let last = first + 1; last < Math.min(edges.length, first + 2 * MOST_BARS); last += 1) {
      widest = Math.max(widest, gapBefore(last));
      const end = edges[last].at;
      const module = (end - start) / MODULES;
      const quiet = Math.min(gapBefore(first), gapBefore(last + 1));
      const hasBars = !edges[last].isFalling && last - first >= 2 * FEWEST_BARS - 1;
      const hasShape = quiet >= QUIET_MODULES * module && widest <= WIDEST_MODULES * module;
      if (hasBars && hasShape && end > middle && module >= MIN_MODULE_PX) {
        spans.push({ start, end, standsOut: quiet / widest });
      }
    }
  });
  return spans.sort((a, b) => b.standsOut - a.standsOut);
}
