export const isGradient = (paint) => typeof paint === 'object' && paint !== null;

/** '#RRGGBB' or '#RRGGBBAA' as `{ hex, alpha }`. Design tools do not read the longer form. */
export const splitAlpha = (color) => ({
  hex: color.slice(0, 7),
  alpha: color.length === 9 ? parseInt(color.slice(7), 16) / 255 : 1,
});

/** Red, green and blue, each from 0 to 1. */
export const rgbOf = (color) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255);

/** SVG's default, which Skia shares and PDF does not. */
export const MITER_LIMIT = 4;

/**
 * Whether a node must be drawn on a layer of its own and then faded as a whole. Fading its parts
 * one by one would let them show through each other.
 */
export const needsLayer = (node) =>
  node.opacity < 1 && (node.kind === 'group' || Boolean(node.fill && node.stroke));
