import { rgbOf, splitAlpha } from '../scene/paint';

/** A PDF function that blends `valuesOf(color)` from stop to stop. */
function rampOf(stops, valuesOf) {
  const padded = [{ ...stops[0], offset: 0 }, ...stops, { ...stops[stops.length - 1], offset: 1 }];
  const spans = padded
    .slice(1)
    .map((end, index) => ({ start: padded[index], end }))
    .filter(({ start, end }) => end.offset > start.offset);
  const blends = spans.map(({ start, end }) => ({
    FunctionType: 2,
    Domain: [0, 1],
    N: 1,
    C0: valuesOf(start.color),
    C1: valuesOf(end.color),
  }));
  if (blends.length === 1) return blends[0];
  return {
    FunctionType: 3,
    Domain: [0, 1],
    Bounds: spans.slice(1).map(({ start }) => start.offset),
    Encode: spans.flatMap(() => [0, 1]),
    Functions: blends,
  };
}

const shadingOf = ({ kind, from, to, center, radius, stops }, ColorSpace, valuesOf) => ({
  ShadingType: kind === 'linear' ? 2 : 3,
  Coords: kind === 'linear' ? [...from, ...to] : [...center, 0, ...center, radius],
  ColorSpace,
  Extend: [true, true],
  Function: rampOf(stops, valuesOf),
});

export const colorShading = (gradient) => shadingOf(gradient, 'DeviceRGB', rgbOf);

/** Shadings have no alpha: it goes in a grey shading that masks the colours. Opaque needs none. */
export function alphaShading(gradient) {
  const alphaOf = (color) => splitAlpha(color).alpha;
  if (gradient.stops.every(({ color }) => alphaOf(color) === 1)) return undefined;
  return shadingOf(gradient, 'DeviceGray', (color) => [alphaOf(color)]);
}
