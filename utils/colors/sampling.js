import { LOUPE_PIXELS } from '../../constants/swatches';
import { pathNode, rectPath } from '../scene/nodes';
import { inkOn, toHex, toRgb } from './colors';

// `pixels` is { width, height, data } in RGBA order, and a `point` is the { x, y } of one pixel.

const clamp = (value, length) => Math.min(length - 1, Math.max(0, Math.floor(value)));

/** The pixel under a touch on the picture, which is shown at `scale` points a pixel. */
export const pointUnder = ({ x, y }, { width, height }, scale) => ({
  x: clamp(x / scale, width),
  y: clamp(y / scale, height),
});

export function colorAt({ width, height, data }, { x, y }) {
  const at = 4 * (clamp(y, height) * width + clamp(x, width));
  return toHex({ r: data[at], g: data[at + 1], b: data[at + 2] });
}

export function rgbText(hex) {
  const { r, g, b } = toRgb(hex);
  return `${r}, ${g}, ${b}`;
}

/** The pixels around `point`, enlarged, with the middle one outlined. */
export function loupeScene(pixels, point) {
  const reach = (LOUPE_PIXELS - 1) / 2;
  const cells = Array.from({ length: LOUPE_PIXELS ** 2 }, (_, cell) => {
    const [x, y] = [cell % LOUPE_PIXELS, Math.floor(cell / LOUPE_PIXELS)];
    const fill = colorAt(pixels, { x: point.x + x - reach, y: point.y + y - reach });
    // Each cell runs on under the later ones, so that no seams show.
    return pathNode(rectPath(x, y, 2, 2), { fill });
  });
  const stroke = { color: inkOn(colorAt(pixels, point)), width: 0.16 };
  const marker = pathNode(rectPath(reach, reach, 1, 1), { stroke });
  return { width: LOUPE_PIXELS, height: LOUPE_PIXELS, nodes: [...cells, marker] };
}
