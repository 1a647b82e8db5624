import { MAX_LAYERS } from '../../constants/designer';
import { AppError } from '../AppError';
import { clamp } from './geometry';
import { moved, scaled } from './transforms';

// Edits return a new canvas, in which untouched layers are the same objects as before. That keeps
// the undo history small, and tells the screen which layers to draw again.

export const findLayer = (canvas, id) => canvas.layers.find((layer) => layer.id === id);

/** `layers` run from back to front. */
export const withLayers = (canvas, layers) => ({
  ...canvas,
  layers: layers.map((layer, z) => (layer.z === z ? layer : { ...layer, z })),
});

export function withLayerAdded(canvas, layer, index = canvas.layers.length) {
  if (canvas.layers.length >= MAX_LAYERS) {
    throw new AppError(
      'too-many-layers',
      `A design holds up to ${MAX_LAYERS} layers. Delete one first.`,
    );
  }
  return withLayers(canvas, [
    ...canvas.layers.slice(0, index),
    layer,
    ...canvas.layers.slice(index),
  ]);
}

export function withLayerChanged(canvas, id, change) {
  const layer = findLayer(canvas, id);
  const next = layer && change(layer);
  if (next === layer) return canvas;
  return { ...canvas, layers: canvas.layers.map((other) => (other === layer ? next : other)) };
}

export const withoutLayer = (canvas, id) =>
  withLayers(
    canvas,
    canvas.layers.filter((layer) => layer.id !== id),
  );

/** Puts a copy just above the layer, and a little aside so that both can be seen. */
export function withLayerCopied(canvas, id, copyId) {
  const layer = findLayer(canvas, id);
  const aside = Math.min(canvas.width, canvas.height) / 30;
  const copy = { ...layer, id: copyId, locked: false, props: { ...layer.props } };
  return withLayerAdded(canvas, moved(copy, [aside, aside]), layer.z + 1);
}

/** Moves a layer in the z-order, where 0 is the back. */
export function withLayerAt(canvas, id, wanted) {
  const layer = findLayer(canvas, id);
  const z = clamp(wanted, 0, canvas.layers.length - 1);
  if (z === layer.z) return canvas;
  const others = canvas.layers.filter((other) => other !== layer);
  return withLayers(canvas, [...others.slice(0, z), layer, ...others.slice(z)]);
}

/** A new size, with the artwork scaled to fit it and centred. */
export function withSize(canvas, { width, height }) {
  if (width === canvas.width && height === canvas.height) return canvas;
  const factor = Math.min(width / canvas.width, height / canvas.height);
  const shift = [(width - canvas.width * factor) / 2, (height - canvas.height * factor) / 2];
  const layers = canvas.layers.map((layer) => moved(scaled(layer, factor, [0, 0]), shift));
  return { ...canvas, width, height, layers };
}
