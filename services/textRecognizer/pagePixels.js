import { MAX_RECOGNITION_PIXELS } from '../../constants/text';
import { loadImage, paintImage, readPixels, withImage } from '../pixels/pixels';

// Both dark and light text on a transparent picture show against it.
const BACKDROP = '#999999';
// Shrinking more than this without averaging turns fine patterns into noise.
const MIPMAP_SHRINK = 2;

/**
 * Decodes a picture once, since Skia would decode a large one again for every crop.
 * Gives `{ image, scale }`, `scale` being below 1 for a picture too large to keep whole.
 */
export const openPage = (location) =>
  withImage(loadImage(location), async (source) => {
    const [width, height] = [source.width(), source.height()];
    const scale = Math.min(1, Math.sqrt(MAX_RECOGNITION_PIXELS / (width * height)));
    const size = [width, height].map((side) => Math.max(1, Math.floor(side * scale)));
    const image = await paintImage(...size, (canvas, { Skia, FilterMode, MipmapMode }) => {
      canvas.clear(Skia.Color(BACKDROP));
      canvas.scale(scale, scale);
      canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.None);
    });
    return { image, scale };
  });

/** The pixels inside a box, turned upright and stretched to `width` × `height`. */
export function cropPixels(image, box, width, height) {
  const [[x, y], right, , below] = box;
  const across = [(right[0] - x) / width, (right[1] - y) / width];
  const down = [(below[0] - x) / height, (below[1] - y) / height];
  const area = across[0] * down[1] - across[1] * down[0];
  const shrink = Math.min(Math.hypot(...across), Math.hypot(...down));
  const crop = paintImage(width, height, (canvas, skia) => {
    const { Skia, BlendMode, FilterMode, MipmapMode, TileMode } = skia;
    const { Clamp } = TileMode;
    const mipmaps = shrink > MIPMAP_SHRINK ? MipmapMode.Nearest : MipmapMode.None;
    const shader = image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, mipmaps);
    const paint = Skia.Paint();
    paint.setShader(shader);
    paint.setBlendMode(BlendMode.Src);
    canvas.concat([
      down[1] / area,
      -down[0] / area,
      0,
      -across[1] / area,
      across[0] / area,
      0,
      0,
      0,
      1,
    ]);
    canvas.translate(-x, -y);
    canvas.drawPaint(paint);
    paint.dispose();
    shader.dispose();
  });
  return withImage(crop, readPixels);
}
