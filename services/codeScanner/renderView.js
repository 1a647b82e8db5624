import { paintImage, readPixels, withImage } from '../pixels/pixels';

const UNSHARP_MASK = `
uniform shader sharp;
uniform shader blurred;
uniform float gain;

half4 main(float2 point) {
  half3 here = sharp.eval(point).rgb;
  return half4(saturate(here + gain * (here - blurred.eval(point).rgb)), 1);
}`;

const INVERSION = [-1, 0, 0, 0, 1, 0, -1, 0, 0, 1, 0, 0, -1, 0, 1, 0, 0, 0, 1, 0];

let unsharpMask;

/** Fills a canvas with a paint that `prepare(paint, own)` sets up; `own` disposes of what it is given. */
function fillWith(canvas, { Skia }, prepare) {
  const owned = [];
  const own = (object) => {
    owned.push(object);
    return object;
  };
  try {
    const paint = own(Skia.Paint());
    prepare(paint, own);
    canvas.drawPaint(paint);
  } finally {
    owned.forEach((object) => object.dispose());
  }
}

const placed = (image, { width, height, matrix: [a, b, c, d, e, f], isInverted }) =>
  paintImage(width, height, (canvas, skia) => {
    const { Skia, TileMode, FilterMode, MipmapMode } = skia;
    // Transparency ends up white either way: behind a dark code, or a light one turned dark.
    canvas.clear(Skia.Color('white'));
    canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
    fillWith(canvas, skia, (paint, own) => {
      const { Clamp } = TileMode;
      const shader =
        Math.hypot(a, b) > 1.01
          ? image.makeShaderCubic(Clamp, Clamp, 0, 0.5)
          : image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.Nearest);
      paint.setShader(own(shader));
      if (isInverted) paint.setColorFilter(own(Skia.ColorFilter.MakeMatrix(INVERSION)));
    });
  });

const blurredCopy = (image, sigma) =>
  paintImage(image.width(), image.height(), (canvas, { Skia, TileMode }) => {
    const paint = Skia.Paint();
    const filter = Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null);
    paint.setImageFilter(filter);
    canvas.drawImage(image, 0, 0, paint);
    filter.dispose();
    paint.dispose();
  });

const sharpened = (image, { sigma, gain }) =>
  withImage(blurredCopy(image, sigma), (blurred) =>
    paintImage(image.width(), image.height(), (canvas, skia) => {
      const { Skia, TileMode, FilterMode, MipmapMode } = skia;
      unsharpMask ??= Skia.RuntimeEffect.Make(UNSHARP_MASK);
      fillWith(canvas, skia, (paint, own) => {
        const { Clamp } = TileMode;
        const inputs = [image, blurred].map((input) =>
          own(input.makeShaderOptions(Clamp, Clamp, FilterMode.Nearest, MipmapMode.None)),
        );
        paint.setShader(own(unsharpMask.makeShaderWithChildren([gain], inputs)));
      });
    }),
  );

/** The RGBA pixels of one view of an image: placed by its matrix, then smoothed or sharpened. */
export function renderView(image, view) {
  let result = placed(image, view);
  if (view.smooth) result = withImage(result, (input) => blurredCopy(input, view.smooth));
  if (view.sharpen) result = withImage(result, (input) => sharpened(input, view.sharpen));
  return withImage(result, readPixels);
}
