import { paintImage, withImage } from '../pixels/pixels';

// Steps take a Skia image and resolve to a new one, which the caller disposes of.

export const stretch = (x, y) => [x, 0, 0, 0, y, 0, 0, 0, 1];

/** A colour matrix that makes each channel `gain` × brightness + `bias`. */
export function grayMatrix(gain = 1, bias = 0) {
  const row = [0.299 * gain, 0.587 * gain, 0.114 * gain, 0, bias];
  return [...row, ...row, ...row, 0, 0, 0, 1, 0];
}

/** Fills the canvas with an image placed by a 3 × 3 `matrix`. Its edge pixels run on for ever. */
export function fillWith(image, canvas, skia, { matrix, colorMatrix, blendMode }) {
  const { Skia, TileMode, FilterMode, MipmapMode } = skia;
  const sampling = [TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Nearest];
  const placing = Skia.Matrix(matrix);
  const shader = image.makeShaderOptions(...sampling, placing);
  const filter = colorMatrix && Skia.ColorFilter.MakeMatrix(colorMatrix);
  const paint = Skia.Paint();
  paint.setShader(shader);
  if (filter) paint.setColorFilter(filter);
  if (blendMode) paint.setBlendMode(blendMode);
  canvas.drawPaint(paint);
  [paint, filter, shader, placing].forEach((object) => object?.dispose());
}

/** The image drawn on white paper of the given size, with the options of `fillWith`. */
export const redraw = (image, { width, height }, options) =>
  paintImage(width, height, (canvas, skia) => {
    canvas.clear(skia.Skia.Color('white'));
    fillWith(image, canvas, skia, options);
  });

/** Each pixel becomes the lightest or darkest of itself and the two at ±(x, y) from it. */
const spread = (image, blendName, [x, y]) =>
  paintImage(image.width(), image.height(), (canvas, { Skia, BlendMode }) => {
    const paint = Skia.Paint();
    paint.setBlendMode(BlendMode[blendName]);
    canvas.drawImage(image, 0, 0);
    canvas.drawImage(image, x, y, paint);
    canvas.drawImage(image, -x, -y, paint);
    paint.dispose();
  });

/** A copy that is `side` pixels long. */
export function resized(image, side) {
  const scale = side / Math.max(image.width(), image.height());
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  const size = { width: scaled(image.width()), height: scaled(image.height()) };
  const matrix = stretch(size.width / image.width(), size.height / image.height());
  return redraw(image, size, { matrix });
}

/**
 * A copy with its print wiped out and the edges of pages and shadows in place: a morphological
 * closing whose radius is the sum of `shifts`. Without a GPU, shifted copies are several times
 * quicker than Skia's own dilate and erode.
 */
export function withoutPrint(image, shifts) {
  const offsets = [...shifts.map((shift) => [shift, 0]), ...shifts.map((shift) => [0, shift])];
  const [first, ...rest] = ['Lighten', 'Darken'].flatMap((blendName) =>
    offsets.map((offset) => (previous) => spread(previous, blendName, offset)),
  );
  return rest.reduce((result, step) => withImage(result, step), first(image));
}
