import sharp from 'sharp';

/** A picture file (or SVG) on white as RGBA pixels, at most `longSide` px if that is given. */
export async function pixelsOnWhite(bytes, longSide) {
  const picture = sharp(bytes).flatten({ background: 'white' }).ensureAlpha();
  if (longSide) picture.resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true });
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}

export const pixelAt = ({ width, data }, x, y) => [
  ...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4),
];

/** The `mean` difference a channel (of 255), and the share of pixels that differ by over 48. */
export function differenceOf(first, second) {
  let [sum, far] = [0, 0];
  for (let at = 0; at < first.data.length; at += 4) {
    const red = Math.abs(first.data[at] - second.data[at]);
    const green = Math.abs(first.data[at + 1] - second.data[at + 1]);
    const blue = Math.abs(first.data[at + 2] - second.data[at + 2]);
    sum += red + green + blue;
    if (red > 48 || green > 48 || blue > 48) far += 1;
  }
  const count = first.data.length / 4;
  return { mean: sum / count / 3, farShare: far / count };
}

/** Two drawings of a scene agree if only the smoothing of their edges differs. */
export function expectSamePicture(first, second) {
  expect([first.width, first.height]).toEqual([second.width, second.height]);
  const { mean, farShare } = differenceOf(first, second);
  expect(mean).toBeLessThan(1.5);
  expect(farShare).toBeLessThan(0.005);
}
