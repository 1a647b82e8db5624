import { pathNode } from '../../utils/scene/nodes';
import { runPath } from '../../utils/typesetting/glyphPaths';
import { loadFace } from './fonts';
import { shapeLines } from './shapeLine';
import { systemTextNode } from './systemTextNode';

const ALIGN_SHARES = { left: 0, center: 0.5, right: 1 };

function glyphNodes(d, color, outline) {
  if (d === '') return [];
  const letters = pathNode(d, { fill: color });
  if (!(outline?.width > 0)) return [letters];
  // Behind the letters, so that it neither thins them nor shows where their strokes overlap.
  const stroke = { color: outline.color, width: outline.width * 2, join: 'round' };
  return [pathNode(d, { stroke }), letters];
}

/**
 * Sets text in a box as wide as its longest line and `lineHeight × size` high a line, with capitals
 * centred in each line. Gives `{ width, height, runs }`, each `{ run, x, y, size }` with its
 * baseline starting at (x, y). `letterSpacing` and `lineHeight` are multiples of `size`.
 */
export async function layOutText({
  text,
  font,
  bold = false,
  size,
  align = 'left',
  letterSpacing = 0,
  lineHeight = 1.2,
  maxWidth = Infinity,
}) {
  const lines = await shapeLines(text, { font, bold, letterSpacing, maxWidth: maxWidth / size });
  const { capHeight, unitsPerEm } = (await loadFace(font, bold)).font;
  const firstBaseline = (lineHeight + capHeight / unitsPerEm) / 2;
  // Blank text keeps a sliver of width, so that it can still be fitted into a box.
  const width = Math.max(0.1, ...lines.map((line) => line.width));
  const runs = lines.flatMap((line, index) => {
    const indent = (width - line.width) * ALIGN_SHARES[align];
    const y = (firstBaseline + index * lineHeight) * size;
    return line.runs.map((run) => ({ run, x: (indent + run.x) * size, y, size }));
  });
  return { width: width * size, height: lines.length * lineHeight * size, runs };
}

/** Runs from `layOutText` as glyph paths. `outline` is `{ color, width }`, in scene units. */
export async function runNodes(runs, { color = '#000000', bold = false, outline } = {}) {
  let d = '';
  const pictures = [];
  for (const { run, ...place } of runs) {
    if (run.face) d += runPath(run, place);
    else pictures.push(await systemTextNode(run, { ...place, color, bold }));
  }
  return [...glyphNodes(d, color, outline), ...pictures];
}

/** Text as a scene. `style` holds the options of both `layOutText` and `runNodes`. */
export async function textScene(style) {
  const { runs, ...size } = await layOutText(style);
  return { ...size, nodes: await runNodes(runs, style) };
}
