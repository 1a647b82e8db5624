import { paintImage, readPixels, withImage } from '../pixels/pixels';

// Detail is what differs from the blurred surroundings. It is amplified, while the slow changes
// of light are kept (1) or flattened towards `level` (0).
const DETAIL_SHADER = `
uniform shader sharp;
uniform shader blurred;
uniform float gain;
uniform float keep;
uniform float level;

half4 main(float2 point) {
  float3 luma = float3(0.3, 0.59, 0.11);
  float here = dot(sharp.eval(point).rgb, luma);
  float around = dot(blurred.eval(point).rgb, luma);
  float detail = (here - around) / mix(2 * max(around, 0.05), 1, keep);
  return half4(half3(saturate(mix(level, around, keep) + gain * detail)), 1);
}`;

const INVERSION = [-1, 0, 0, 0, 1, 0, -1, 0, 0, 1, 0, 0, -1, 0, 1, 0, 0, 0, 1, 0];

let detailEffect;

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

const blurredCopy = (image, [sigmaX, sigmaY]) =>
  paintImage(image.width(), image.height(), (canvas, { Skia, TileMode }) => {
    const paint = Skia.Paint();
    const filter = Skia.ImageFilter.MakeBlur(sigmaX, sigmaY, TileMode.Clamp, null);
    paint.setImageFilter(filter);
    canvas.drawImage(image, 0, 0, paint);
    filter.dispose();
    paint.dispose();
  });

const sharpened = (image, { sigma, gain, keep = 1, level = 0.5 }) =>
  withImage(blurredCopy(image, sigma), (blurred) =>
    paintImage(image.width(), image.height(), (canvas, skia) => {
      const { Skia, TileMode, FilterMode, MipmapMode } = skia;
      detailEffect ??= Skia.RuntimeEffect.Make(DETAIL_SHADER);
      fillWith(canvas, skia, (paint, own) => {
        const { Clamp } = TileMode;
        const inputs = [image, blurred].map((input) =>
          own(input.makeShaderOptions(Clamp, Clamp, FilterMode.Nearest, MipmapMode.None)),
        );
        paint.setShader(own(detailEffect.makeShaderWithChildren([gain, keep, level], inputs)));
      });
    }),
  );

/** The RGBA pixels of one view of an image: placed, then smoothed, then sharpened. */
export function renderView(image, view) {
  let result = placed(image, view);
  if (view.smooth) result = withImage(result, (input) => blurredCopy(input, view.smooth));
  if (view.sharpen) result = withImage(result, (input) => sharpened(input, view.sharpen));
  return withImage(result, readPixels);
}
