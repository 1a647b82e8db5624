import { SHAPES } from '../../utils/canvas/shapes';
import { translation } from '../../utils/scene/matrix';
import { fitScene, groupNode, pathNode } from '../../utils/scene/nodes';
import { shapeLines } from '../fonts/shapeLine';

// A block is a full-width strip of the page, in points: { height, marks }. A mark has a `y` below
// the block's top, and is either a scene `node` or a shaped `line` of text with its baseline there.

const LEADING = 1.45;
const BASELINE = 1.08;
const ALIGN_SHARES = { left: 0, center: 0.5, right: 1 };

export const space = (height) => ({ height, marks: [] });

export const lowered = (block, by) => ({
  height: block.height + by,
  marks: block.marks.map((mark) => ({ ...mark, y: mark.y + by })),
});

export const padded = (block, above, below = above) => ({
  ...lowered(block, above),
  height: block.height + above + below,
});

/** Blocks on top of each other, sharing their top edge. Missing ones are skipped. */
export function together(...blocks) {
  const present = blocks.filter(Boolean);
  return {
    height: Math.max(0, ...present.map((block) => block.height)),
    marks: present.flatMap((block) => block.marks),
  };
}

/** Blocks one below another, `gap` apart. Missing and empty ones take no room. */
export const stack = (blocks, gap = 0) =>
  blocks
    .filter((block) => block?.height > 0)
    .reduce(
      (above, block) => together(above, lowered(block, above.height && above.height + gap)),
      space(0),
    );

/** Text wrapped to the column `{ x, width }`, as one block a line. */
export async function textLines(content, { x, width }, style) {
  if (!content) return [];
  const { font, bold, letterSpacing, size, color, align = 'left' } = style;
  const lines = await shapeLines(content, { font, bold, letterSpacing, maxWidth: width / size });
  return lines.map((line) => {
    const left = x + (width - line.width * size) * ALIGN_SHARES[align];
    const mark = { line, x: left, y: size * BASELINE, size, color, bold };
    return { height: size * LEADING, marks: [mark] };
  });
}

export const text = async (content, column, style) =>
  stack(await textLines(content, column, style));

export async function textWidth(content, { font, bold, letterSpacing, size }) {
  const lines = await shapeLines(content, { font, bold, letterSpacing });
  return Math.max(...lines.map((line) => line.width)) * size;
}

/** Text on one line, made smaller if the column is too narrow for it. */
export async function figure(content, column, style) {
  const shrink = Math.min(1, column.width / (await textWidth(content, style)));
  return text(content, column, { ...style, size: style.size * shrink });
}

export function box({ x, width }, height, fill, radius = 0) {
  const shape = pathNode(SHAPES.rounded.outline(width, height, { radius }), { fill });
  return { height, marks: [{ node: groupNode([shape], { matrix: translation(x, 0) }), y: 0 }] };
}

/** A scene as large as fits in the column and `maxHeight`. */
export function picture(scene, { x, width }, maxHeight, align = 'left') {
  if (!scene) return null;
  const scale = Math.min(width / scene.width, maxHeight / scene.height);
  const size = { width: scene.width * scale, height: scene.height * scale };
  const left = x + (width - size.width) * ALIGN_SHARES[align];
  return { height: size.height, marks: [{ node: fitScene(scene, { x: left, ...size }), y: 0 }] };
}

/** The part of a column between two shares of its width. */
export const part = ({ x, width }, from, to) => ({
  x: x + width * from,
  width: width * (to - from),
});

export const inset = ({ x, width }, by) => ({ x: x + by, width: width - 2 * by });
