import { SHAPES } from '../../utils/canvas/shapes';
import { translation } from '../../utils/scene/matrix';
import { fitScene, groupNode, pathNode } from '../../utils/scene/nodes';
import { shapeLine, shapeLines } from '../fonts/shapeLine';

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

function lineBlock(line, { x, width }, { size, color, bold, align = 'left' }) {
  const left = x + (width - line.width * size) * ALIGN_SHARES[align];
  const mark = { line, x: left, y: size * BASELINE, size, color, bold };
  return { height: size * LEADING, marks: [mark] };
}

/** Text wrapped to the column `{ x, width }`, as one block a line. */
export async function textLines(content, column, style) {
  if (!content) return [];
  const lines = await shapeLines(content, { ...style, maxWidth: column.width / style.size });
  return lines.map((line) => lineBlock(line, column, style));
}

export const text = async (content, column, style) =>
  stack(await textLines(content, column, style));

export const textWidth = async (content, style) =>
  (await shapeLine(content, style)).width * style.size;

/** Text on one line, made smaller if the column is too narrow for it. */
export async function figure(content, column, style) {
  const line = await shapeLine(content, style);
  return lineBlock(line, column, {
    ...style,
    size: Math.min(style.size, column.width / line.width),
  });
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
