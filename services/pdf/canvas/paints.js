import { IDENTITY } from '../../../utils/scene/matrix';
import { toRows, valuesOf } from './geometry';

const BLEND_MODES = {
  'source-over': 'SrcOver',
  'source-in': 'SrcIn',
  'destination-over': 'DstOver',
  'destination-in': 'DstIn',
  'destination-out': 'DstOut',
  'destination-atop': 'DstATop',
  copy: 'Src',
};

/** On a canvas these also change what lies outside the shape, which Skia does only for a layer. */
const UNBOUNDED = new Set(['source-in', 'destination-in', 'destination-atop', 'copy']);

const pascalCase = (name) => name.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());

export class Gradient {
  stops = [];

  /** `from` and `to` are `[x, y]`, or `[x, y, radius]` for circles. */
  constructor(from, to) {
    Object.assign(this, { from, to });
  }

  addColorStop(offset, color) {
    this.stops.push({ offset, color });
  }

  shader(scope) {
    const { Skia, TileMode } = scope.skia;
    const [start, end] = [this.from, this.to].map(([x, y]) => Skia.Point(x, y));
    const colors = this.stops.map(({ color }) => scope.color(color));
    const ramp = [colors, this.stops.map(({ offset }) => offset), TileMode.Clamp];
    return this.from.length === 2
      ? Skia.Shader.MakeLinearGradient(start, end, ...ramp)
      : Skia.Shader.MakeTwoPointConicalGradient(start, this.from[2], end, this.to[2], ...ramp);
  }
}

export class Pattern {
  matrix = IDENTITY;

  constructor(image, repetition) {
    Object.assign(this, { image, repeats: repetition === 'repeat' });
  }

  setTransform(matrix) {
    this.matrix = valuesOf(matrix);
  }

  shader({ skia: { Skia, TileMode, FilterMode, MipmapMode } }) {
    const tiles = this.repeats ? TileMode.Repeat : TileMode.Decal;
    const matrix = Skia.Matrix(toRows(this.matrix));
    return this.image.makeShaderOptions(tiles, tiles, FilterMode.Linear, MipmapMode.None, matrix);
  }
}

function setStroke(paint, { Skia, PaintStyle, StrokeCap, StrokeJoin }, state) {
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(Math.abs(state.lineWidth));
  paint.setStrokeMiter(state.miterLimit);
  paint.setStrokeCap(StrokeCap[pascalCase(state.lineCap ?? 'butt')]);
  paint.setStrokeJoin(StrokeJoin[pascalCase(state.lineJoin ?? 'miter')]);
  const { dashes } = state;
  if (!dashes.some((length) => length > 0) || dashes.some((length) => length < 0)) return;
  const pairs = dashes.length % 2 === 0 ? dashes : [...dashes, ...dashes];
  const effect = Skia.PathEffect.MakeDash(pairs, state.lineDashOffset);
  paint.setPathEffect(effect);
  effect.dispose();
}

/**
 * Calls `draw(paint)` under a context's matrix, opacity and blending. `look` is 'fill' or 'stroke'
 * for those styles, or 'image'.
 */
export function drawWith(scope, target, state, look, draw) {
  const { Skia, BlendMode } = scope.skia;
  const { globalCompositeOperation: blending, globalAlpha } = state;
  const paint = Skia.Paint();
  if (blending !== 'source-over') {
    paint.setBlendMode(BlendMode[BLEND_MODES[blending] ?? pascalCase(blending)]);
  }
  if (UNBOUNDED.has(blending)) {
    target.saveLayer(paint);
    paint.setBlendMode(BlendMode.SrcOver);
  } else {
    target.save();
  }

  const style = look === 'image' ? 'black' : state[look === 'fill' ? 'fillStyle' : 'strokeStyle'];
  const color = scope.color(typeof style === 'string' ? style : 'black');
  paint.setColor(color);
  if (globalAlpha < 1) paint.setAlphaf(color[3] * globalAlpha);
  if (typeof style !== 'string') {
    const shader = style.shader(scope);
    paint.setShader(shader);
    shader.dispose();
  }
  if (look === 'stroke') setStroke(paint, scope.skia, state);

  target.concat(toRows(state.matrix));
  draw(paint);
  target.restore();
  paint.dispose();
}
