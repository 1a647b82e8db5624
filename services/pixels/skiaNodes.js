import { MITER_LIMIT, isGradient, needsLayer } from '../../utils/scene/paint';

const CAPS = { butt: 'Butt', round: 'Round', square: 'Square' };
const JOINS = { miter: 'Miter', round: 'Round', bevel: 'Bevel' };

const toRows = ([a, b, c, d, e, f]) => [a, c, e, b, d, f, 0, 0, 1];

function shaderOf({ Skia, TileMode }, { kind, from, to, center, radius, stops, matrix }) {
  const point = ([x, y]) => Skia.Point(x, y);
  const ramp = [
    stops.map(({ color }) => Skia.Color(color)),
    stops.map(({ offset }) => offset),
    TileMode.Clamp,
    ...(matrix ? [Skia.Matrix(toRows(matrix))] : []),
  ];
  return kind === 'linear'
    ? Skia.Shader.MakeLinearGradient(point(from), point(to), ...ramp)
    : Skia.Shader.MakeRadialGradient(point(center), radius, ...ramp);
}

/** Calls `draw` with a Skia paint of a colour or gradient, faded by `opacity`. */
function withPaint(skia, look, opacity, draw) {
  const paint = skia.Skia.Paint();
  const shader = isGradient(look) ? shaderOf(skia, look) : undefined;
  const color = skia.Skia.Color(shader ? 'black' : look);
  paint.setColor(color);
  paint.setAlphaf(color[3] * opacity);
  if (shader) paint.setShader(shader);
  draw(paint);
  shader?.dispose();
  paint.dispose();
}

function pathOf({ Skia, FillType }, { d, fillRule }) {
  const path = Skia.Path.MakeFromSVGString(d);
  if (!path) throw new Error(`Not SVG path data: ${d.slice(0, 40)}`);
  if (fillRule !== 'evenodd') return path;
  const builder = Skia.PathBuilder.MakeFromPath(path);
  builder.setFillType(FillType.EvenOdd);
  const evenOddPath = builder.build();
  builder.dispose();
  path.dispose();
  return evenOddPath;
}

function drawPath({ canvas, skia }, node, opacity) {
  const { d, fill, stroke } = node;
  if (!d) return;
  const path = pathOf(skia, node);
  if (fill) withPaint(skia, fill, opacity, (paint) => canvas.drawPath(path, paint));
  if (stroke?.width > 0) {
    withPaint(skia, stroke.color, opacity, (paint) => {
      paint.setStyle(skia.PaintStyle.Stroke);
      paint.setStrokeWidth(stroke.width);
      paint.setStrokeMiter(MITER_LIMIT);
      paint.setStrokeCap(skia.StrokeCap[CAPS[stroke.cap ?? 'butt']]);
      paint.setStrokeJoin(skia.StrokeJoin[JOINS[stroke.join ?? 'miter']]);
      canvas.drawPath(path, paint);
    });
  }
  path.dispose();
}

function drawImage({ canvas, skia, images }, { source, x, y, width, height }, opacity) {
  const { FilterMode, MipmapMode } = skia;
  const image = images.get(source);
  // Drawn into a rectangle, an image gets no mipmaps and turns ragged when it shrinks.
  canvas.concat(toRows([width / image.width(), 0, 0, height / image.height(), x, y]));
  withPaint(skia, 'black', opacity, (paint) =>
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint),
  );
}

const DRAW = {
  path: drawPath,
  image: drawImage,
  group: (target, node) => node.children.forEach((child) => drawNode(target, child)),
};

/** `target` is `{ canvas, skia, images }`, where `images` maps each source to its Skia image. */
export function drawNode(target, node) {
  const { canvas, skia } = target;
  const { matrix, opacity = 1 } = node;
  if (opacity <= 0) return;
  const isLayer = needsLayer(node);
  if (isLayer) withPaint(skia, 'black', opacity, (paint) => canvas.saveLayer(paint));
  else canvas.save();
  if (matrix) canvas.concat(toRows(matrix));
  DRAW[node.kind](target, node, isLayer ? 1 : opacity);
  canvas.restore();
}
