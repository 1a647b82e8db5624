// A line is { nx, ny, offset }: the points where x·nx + y·ny = offset. Its normal points to the
// paler side, so the two sides of a stripe are different lines.

const LEAST_GRADIENT = 10;
const FULL_GRADIENT = 60;
const VOTE_SPREAD_DEGREES = 4;
const LEAST_VOTES = 12;
const FIT_REACH = 1.5;
const FIT_SPREAD_DEGREES = 12;
const STEP_REACH = 3;
const LEAST_STEP = 6;
const MOST_PRINT = 0.4;

const RADIANS = Math.PI / 180;
const AGREEMENT = Math.cos(20 * RADIANS);
const PARALLEL = Math.cos(5 * RADIANS);
const COS = Float32Array.from({ length: 360 }, (_, degrees) => Math.cos(degrees * RADIANS));
const SIN = Float32Array.from({ length: 360 }, (_, degrees) => Math.sin(degrees * RADIANS));

/** A byte for each RGBA pixel, high where it is both light and colourless. */
function palenessOf({ width, height, data }) {
  const pale = new Uint8Array(width * height);
  for (let at = 0; at < pale.length; at += 1) {
    const red = data[at * 4];
    const green = data[at * 4 + 1];
    const blue = data[at * 4 + 2];
    pale[at] = (red + 2 * green + blue + 4 * Math.min(red, green, blue)) >> 3;
  }
  return pale;
}

/** The `plain` paleness of a picture, the `pale` of its copy without print, and that one's gradients. */
export function gradientsOf(pixels, wiped) {
  const { width, height } = pixels;
  const pale = palenessOf(wiped);
  const gx = new Int16Array(pale.length);
  const gy = new Int16Array(pale.length);
  const squared = new Int32Array(pale.length);
  for (let y = 1; y < height - 1; y += 1) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at += 1) {
      const falling = pale[at + width + 1] - pale[at - width - 1];
      const rising = pale[at - width + 1] - pale[at + width - 1];
      const across = falling + rising + 2 * (pale[at + 1] - pale[at - 1]);
      const down = falling - rising + 2 * (pale[at + width] - pale[at - width]);
      gx[at] = across;
      gy[at] = down;
      squared[at] = across * across + down * down;
    }
  }
  return { width, height, plain: palenessOf(pixels), pale, gx, gy, squared };
}

/** The pixels on the crest of a gradient, listed by its direction in whole degrees. */
function edgePointsByAngle({ width, gx, gy, squared }) {
  const byAngle = Array.from({ length: 360 }, () => []);
  for (let at = width; at < squared.length - width; at += 1) {
    if (squared[at] < LEAST_GRADIENT * LEAST_GRADIENT) continue;
    const step = Math.abs(gx[at]) > Math.abs(gy[at]) ? 1 : width;
    if (squared[at] < squared[at - step] || squared[at] <= squared[at + step]) continue;
    const weight = 0.5 + 0.5 * Math.min(1, Math.sqrt(squared[at]) / FULL_GRADIENT);
    const angle = (Math.round(Math.atan2(gy[at], gx[at]) / RADIANS) + 360) % 360;
    byAngle[angle].push({ x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5, weight });
  }
  return byAngle;
}

/** A Hough transform in which each point votes only for directions near its own. */
function votedLines(byAngle, reach) {
  const peaks = [];
  const votes = new Float32Array(2 * reach + 2);
  for (let angle = 0; angle < 360; angle += 1) {
    const [nx, ny] = [COS[angle], SIN[angle]];
    const voted = [];
    for (let turn = -VOTE_SPREAD_DEGREES; turn <= VOTE_SPREAD_DEGREES; turn += 1) {
      const points = byAngle[(angle + turn + 360) % 360];
      for (let index = 0; index < points.length; index += 1) {
        const point = points[index];
        const bin = (point.x * nx + point.y * ny + reach) | 0;
        if (votes[bin] === 0) voted.push(bin);
        votes[bin] += point.weight;
      }
    }
    for (const bin of voted) {
      const count = votes[bin] + votes[bin + 1];
      if (count >= LEAST_VOTES) peaks.push({ nx, ny, offset: bin + 1 - reach, angle, count });
    }
    votes.fill(0);
  }
  return peaks.sort((a, b) => b.count - a.count);
}

function pointsAlong({ nx, ny, offset, angle }, byAngle) {
  const near = [];
  for (let turn = -FIT_SPREAD_DEGREES; turn <= FIT_SPREAD_DEGREES; turn += 1) {
    const points = byAngle[(angle + turn + 360) % 360];
    for (let index = 0; index < points.length; index += 1) {
      const point = points[index];
      if (Math.abs(point.x * nx + point.y * ny - offset) <= FIT_REACH) near.push(point);
    }
  }
  return near;
}

/** The least-squares line through the points, facing the way that `rough` does. */
function fitLine(points, rough) {
  const mean = (valueOf) => points.reduce((sum, point) => sum + valueOf(point), 0) / points.length;
  const [x, y] = [mean((point) => point.x), mean((point) => point.y)];
  const direction =
    Math.atan2(
      2 * mean((point) => (point.x - x) * (point.y - y)),
      mean((point) => (point.x - x) ** 2 - (point.y - y) ** 2),
    ) / 2;
  const facing = Math.sign(Math.cos(direction) * rough.ny - Math.sin(direction) * rough.nx) || 1;
  const [nx, ny] = [-Math.sin(direction) * facing, Math.cos(direction) * facing];
  return { nx, ny, offset: x * nx + y * ny };
}

/** Up to `count` of the picture's strongest straight edges, with at most `perDirection` parallel. */
export function strongestLines(gradients, { count, perDirection }) {
  const byAngle = edgePointsByAngle(gradients);
  const reach = Math.ceil(Math.hypot(gradients.width, gradients.height));
  const [middleX, middleY] = [gradients.width / 2, gradients.height / 2];
  const fromMiddle = ({ nx, ny, offset }) => offset - middleX * nx - middleY * ny;
  const lines = [];
  for (const peak of votedLines(byAngle, reach)) {
    const alike = lines.filter((line) => line.nx * peak.nx + line.ny * peak.ny > PARALLEL);
    const isRepeat = (line) => Math.abs(fromMiddle(line) - fromMiddle(peak)) < 2 * FIT_REACH;
    if (alike.length >= perDirection || alike.some(isRepeat)) continue;
    const points = pointsAlong(peak, byAngle);
    if (points.filter((point) => !point.isTaken).length < points.length / 2) continue;
    points.forEach((point) => (point.isTaken = true));
    if (lines.push(fitLine(points, peak)) === count) break;
  }
  return lines;
}

/**
 * Whether blank paper lies on one side of a point and something darker on the other. What is left
 * of a ruled line has the same paper on both sides, and a block of light text has no blank margin.
 */
function isStep(x, y, nx, ny, { width, height, plain, pale }) {
  const pixelAt = (away) =>
    (Math.min(Math.max(y + away * ny, 0), height - 1) | 0) * width +
    (Math.min(Math.max(x + away * nx, 0), width - 1) | 0);
  const inside = pixelAt(STEP_REACH);
  const step = pale[inside] - pale[pixelAt(-STEP_REACH)];
  return step >= LEAST_STEP && pale[inside] - plain[inside] < MOST_PRINT * step;
}

/**
 * How well the picture bears a line out, as a running sum along it: element `reach + t` covers the
 * line up to position t, where positions run along (-ny, nx). Each pixel adds from 0 to 1.
 */
export function supportAlong({ nx, ny, offset }, gradients, reach) {
  const { width, height, gx, gy, squared } = gradients;
  const sums = new Float32Array(2 * reach + 1);
  const step = Math.abs(nx) > Math.abs(ny) ? 1 : width;
  for (let t = -reach; t < reach; t += 1) {
    const x = offset * nx - t * ny;
    const y = offset * ny + t * nx;
    let best = 0;
    if (x >= 1 && y >= 1 && x < width - 1 && y < height - 1) {
      const middle = (y | 0) * width + (x | 0);
      for (let at = middle - step; at <= middle + step; at += step) {
        const rise = gx[at] * nx + gy[at] * ny;
        if (rise > best && rise * rise >= AGREEMENT * AGREEMENT * squared[at]) best = rise;
      }
    }
    const isEdge = best >= LEAST_GRADIENT && isStep(x, y, nx, ny, gradients);
    const support = isEdge ? 0.7 + 0.3 * Math.min(1, best / (3 * FULL_GRADIENT)) : 0;
    sums[reach + t + 1] = sums[reach + t] + support;
  }
  return sums;
}
