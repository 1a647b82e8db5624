import { BLACK, inkOn } from '../colors/colors';
import { layerSchema } from './canvasSchema';
import { clearestPlace } from './clearestPlace';
import { centerOf, centeredAt, layerAt } from './geometry';
import { SHAPES } from './shapes';

const NEW_SHAPE_COLOR = '#007AFF';

const shorterSide = ({ width, height }) => Math.min(width, height);

/** The largest box of these proportions that fits in `share` of the canvas. */
function boxOf({ width, height }, canvas, share) {
  const scale = share * Math.min(canvas.width / width, canvas.height / height);
  return { w: width * scale, h: height * scale };
}

/** Black or white, whichever shows on what lies at the point. */
function inkAt(canvas, point) {
  const panels = canvas.layers
    .filter(({ type, props }) => type === 'shape' && (props.fill || props.gradient))
    .map((layer) => ({ ...layer, locked: false }));
  const panel = layerAt(panels, point, 0)?.props;
  if (!panel && canvas.transparent) return BLACK;
  const behind = (panel ?? canvas).gradient?.from ?? panel?.fill ?? canvas.background;
  return inkOn(behind);
}

// Each gives a new layer's size and props, from what the user chose. One that `isInked`
// takes a colour that shows where it lands.
const STARTS = {
  qr: ({ payload, style }, canvas) => ({
    ...boxOf({ width: 1, height: 1 }, canvas, 0.5),
    props: { payload, style },
  }),
  barcode: ({ format, payload, style, size }, canvas) => ({
    ...boxOf(size, canvas, 0.55),
    props: { format, payload, style },
  }),
  image: ({ photo }, canvas) => ({ ...boxOf(photo, canvas, 0.7), props: { photo } }),
  text({ text }, canvas) {
    const size = Math.round(shorterSide(canvas) / 11);
    const props = { text, size, bold: true, autoHeight: true };
    return { w: canvas.width * 0.8, h: size * 1.2, props, isInked: true };
  },
  sticker({ stickerId, recolorable, photo }, canvas) {
    const props = photo ? { photo, cutout: 'ellipse' } : { stickerId };
    return { ...boxOf({ width: 1, height: 1 }, canvas, 0.28), props, isInked: recolorable };
  },
  shape({ shape }, canvas) {
    const size = { width: SHAPES[shape].aspect ?? 1, height: 1 };
    const props = { shape, fill: NEW_SHAPE_COLOR, radius: Math.round(shorterSide(canvas) / 20) };
    return { ...boxOf(size, canvas, shape === 'line' ? 0.6 : 0.4), props };
  },
};

/** A layer of a sensible size for the canvas. See `STARTS` for each type's `content`. */
export function newLayer(canvas, { id, type, ...content }) {
  const { isInked, props, ...size } = STARTS[type](content, canvas);
  const center = clearestPlace(canvas, size);
  const ink = isInked && { color: inkAt(canvas, center) };
  return layerSchema.parse(centeredAt({ id, type, ...size, props: { ...props, ...ink } }, center));
}

/** Gives the box the proportions of `{ width, height }`, keeping its centre and its area. */
export function reshaped(layer, { width, height }) {
  const scale = Math.sqrt((layer.w * layer.h) / (width * height));
  if (Math.abs(width * scale - layer.w) < 0.01) return layer;
  return centeredAt({ ...layer, w: width * scale, h: height * scale }, centerOf(layer));
}

/** Another shape in the same box, unless it is to or from a line, whose box is a sliver. */
export function withShape(layer, shape) {
  const next = { ...layer, props: { ...layer.props, shape } };
  if ((shape === 'line') === (layer.props.shape === 'line')) return next;
  return centeredAt({ ...next, h: layer.w / (SHAPES[shape].aspect ?? 1) }, centerOf(layer));
}
