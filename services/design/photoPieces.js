import { SHAPES } from '../../utils/canvas/shapes';
import { pixelSize } from '../../utils/export/pixelGrid';
import { imageNode } from '../../utils/scene/nodes';
import * as files from '../files/files';
import { newTempPath } from '../files/media';
import { decodeImage, encodeImage, paintImage, withImage } from '../pixels/pixels';
import { readScenePicture } from '../pixels/scenePicture';
import { drawNode } from '../pixels/skiaNodes';

// Scenes cannot clip, so a cropped or cut-out photo is drawn once into a file of its own.

const JPEG_QUALITY = 95;
const LARGEST_CUTOUT = 1024;
const SHRUNK_SIDE = 1024;
const CUTOUT_BORDER = 0.04;

const pieces = new Map();

function remembered(recipe, make) {
  const key = JSON.stringify(recipe);
  if (!pieces.has(key)) {
    const piece = make();
    pieces.set(key, piece);
    piece.catch(() => pieces.delete(key));
  }
  return pieces.get(key);
}

const formatOf = ({ uri }) => (/\.jpe?g$/i.test(uri) ? 'jpeg' : 'png');

// One at a time, since a decoded photo takes 48 MB and a design may hold dozens.
let drawing = Promise.resolve();

function drawPiece(...piece) {
  const next = () => drawNow(...piece);
  drawing = drawing.then(next, next);
  return drawing;
}

function drawNow(uri, { width, height, format }, draw) {
  return withImage(readScenePicture(uri).then(decodeImage), (photo) =>
    withImage(
      paintImage(width, height, (canvas, skia) => draw(canvas, skia, photo)),
      async (piece) => {
        const path = newTempPath(`piece.${format}`);
        await files.write(path, await encodeImage(piece, format, JPEG_QUALITY));
        return path;
      },
    ),
  );
}

/** The location of the `{ x, y, width, height }` part of a photo. */
export async function croppedPhoto(photo, area) {
  const [x, y] = [Math.floor(area.x), Math.floor(area.y)];
  const [width, height] = [area.width, area.height].map((side) => Math.max(1, Math.round(side)));
  if (width === photo.width && height === photo.height) return photo.uri;
  return remembered([photo.uri, x, y, width, height], () =>
    drawPiece(photo.uri, { width, height, format: formatOf(photo) }, (canvas, skia, image) =>
      canvas.drawImage(image, -x, -y),
    ),
  );
}

/** A photo's `{ uri, width, height }`, or those of a smaller copy if it is large. */
export async function shrunkPhoto(photo) {
  if (Math.max(photo.width, photo.height) <= SHRUNK_SIDE) return photo;
  const size = pixelSize(photo, SHRUNK_SIDE);
  const draw = (canvas, skia, image) =>
    drawNode({ canvas, skia, images: new Map([[photo.uri, image]]) }, imageNode(photo.uri, size));
  const uri = await remembered([photo.uri], () =>
    drawPiece(photo.uri, { ...size, format: formatOf(photo) }, draw),
  );
  return { uri, ...size };
}

/** The location of the middle of a photo, cut to a shape with a white edge like a vinyl sticker's. */
export function cutOutPhoto(photo, shape) {
  const taken = Math.min(photo.width, photo.height);
  const side = Math.min(taken, LARGEST_CUTOUT);
  const outline = SHAPES[shape].outline(side, side, { radius: side / 6, points: 5, depth: 0.4 });

  function draw(canvas, { Skia, ClipOp, PaintStyle, FilterMode, MipmapMode }, image) {
    const path = Skia.Path.MakeFromSVGString(outline);
    const paint = Skia.Paint();
    const from = Skia.XYWHRect((photo.width - taken) / 2, (photo.height - taken) / 2, taken, taken);
    const to = Skia.XYWHRect(0, 0, side, side);
    paint.setColor(Skia.Color('white'));
    canvas.clipPath(path, ClipOp.Intersect, true);
    canvas.drawImageRectOptions(image, from, to, FilterMode.Linear, MipmapMode.Linear, paint);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(2 * CUTOUT_BORDER * side);
    canvas.drawPath(path, paint);
    paint.dispose();
    path.dispose();
  }

  return remembered([photo.uri, shape], () =>
    drawPiece(photo.uri, { width: side, height: side, format: 'png' }, draw),
  );
}
