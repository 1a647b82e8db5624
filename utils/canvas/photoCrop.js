import { centerOf, centeredAt, clamp } from './geometry';

// A crop is { x, y, width, height }, in shares of the photo's sides.

export const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };

const SMALLEST = 0.05;

function draggedSpan(start, length, side, delta, isMoving) {
  if (isMoving) return [clamp(start + delta, 0, 1 - length), length];
  if (side > 0) return [start, clamp(length + delta, SMALLEST, 1 - start)];
  const next = clamp(start + delta, 0, start + length - SMALLEST);
  return [next, Math.min(1, start + length - next)];
}

/** Drags the corner `[sx, sy]` (each -1 or 1), or with no corner the whole crop. */
export function draggedCrop(crop, corner, [dx, dy]) {
  const [x, width] = draggedSpan(crop.x, crop.width, corner?.[0], dx, !corner);
  const [y, height] = draggedSpan(crop.y, crop.height, corner?.[1], dy, !corner);
  return { x, y, width, height };
}

/** The largest centred crop whose width over its height is `aspect`. */
export function cropOfAspect(photo, aspect) {
  const stretch = aspect / (photo.width / photo.height);
  const [width, height] = [Math.min(1, stretch), Math.min(1, 1 / stretch)];
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** An image layer with another crop. Its box takes the crop's proportions, inside its longer side. */
export function withCrop(layer, crop) {
  const { photo } = layer.props;
  const [width, height] = [crop.width * photo.width, crop.height * photo.height];
  const scale = Math.max(layer.w, layer.h) / Math.max(width, height);
  const props = { ...layer.props, crop };
  return centeredAt({ ...layer, w: width * scale, h: height * scale, props }, centerOf(layer));
}
