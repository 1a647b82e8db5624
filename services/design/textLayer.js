import { translation } from '../../utils/scene/matrix';
import { groupNode } from '../../utils/scene/nodes';
import { tidyText } from '../../utils/typesetting/clusters';
import { wrapParagraph } from '../../utils/typesetting/wrapParagraph';
import { measureLine } from '../fonts/shapeLine';
import { textScene } from '../fonts/textScene';

const SHARES = { left: 0, top: 0, center: 0.5, middle: 0.5, right: 1, bottom: 1 };
const SEARCH_STEPS = 6;

// A word that would have to shrink further than this to stay whole, such as a link, is broken.
const SMALLEST_WHOLE_WORD = 0.4;

const outlineEms = ({ outline }) => 2 * (outline?.width ?? 0);

const paragraphsOf = ({ text }) => tidyText(text).split('\n');

/** The font size at which the widest of these pieces of text spans the box. */
async function sizeToSpan(pieces, { w, props }) {
  let widest = 0.1;
  for (const piece of pieces) widest = Math.max(widest, await measureLine(piece, props));
  return w / (widest + outlineEms(props));
}

async function heightAt(size, { w, props }) {
  const measure = (line) => measureLine(line, props);
  let lines = 0;
  for (const paragraph of paragraphsOf(props)) {
    lines += (await wrapParagraph(paragraph, w / size - outlineEms(props), measure)).length;
  }
  return lines * props.lineHeight * size;
}

/** The largest font size, up to the layer's own, at which its text wraps inside its box. */
async function fittedSize(layer) {
  const { h, props } = layer;
  const lines = paragraphsOf(props);
  const tallest = Math.min(props.size, h / (lines.length * props.lineHeight));
  let fits = Math.min(tallest, await sizeToSpan(lines, layer));
  if (fits === tallest) return fits;

  const wordSize = await sizeToSpan(lines.join(' ').split(' '), layer);
  let tooLarge = wordSize < tallest * SMALLEST_WHOLE_WORD ? tallest : Math.min(tallest, wordSize);
  if ((await heightAt(tooLarge, layer)) <= h * 1.001) return tooLarge;

  for (let step = 0; step < SEARCH_STEPS; step += 1) {
    const size = Math.sqrt(fits * tooLarge);
    if ((await heightAt(size, layer)) <= h) fits = size;
    else tooLarge = size;
  }
  return fits;
}

/** How tall a text layer's box must be to hold its text without shrinking it. */
export async function naturalHeight(layer) {
  return heightAt(await fittedSize({ ...layer, h: Infinity }), layer);
}

export async function textLayerNodes(layer) {
  const { w, h, props } = layer;
  const size = await fittedSize(layer);
  const outline = props.outline && { ...props.outline, width: props.outline.width * size };
  const inset = outline?.width ?? 0;
  const scene = await textScene({ ...props, size, outline, maxWidth: w - 2 * inset });
  const x = inset + (w - 2 * inset - scene.width) * SHARES[props.align];
  const y = (h - scene.height) * SHARES[props.verticalAlign];
  return [groupNode(scene.nodes, { matrix: translation(x, y) })];
}
