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
 * Text as glyph paths, in a scene as wide as its longest line and `lineHeight × size` high a line,
 * with capitals centred in each line. `size`, `maxWidth` and `outline` ({ color, width }) are in
 * scene units; `letterSpacing` and `lineHeight` are multiples of `size`.
 */
export async function textScene({
  text,
  font,
  bold = false,
  size,
  color = '#000000',
  align = 'left',
  letterSpacing = 0,
  lineHeight = 1.2,
  outline,
  maxWidth = Infinity,
}) {
  const lines = await shapeLines(text, { font, bold, letterSpacing, maxWidth: maxWidth / size });
  const { capHeight, unitsPerEm } = (await loadFace(font, bold)).font;
  const firstBaseline = (lineHeight + capHeight / unitsPerEm) / 2;
  // Blank text keeps a sliver of width, so that it can still be fitted into a box.
  const width = Math.max(0.1, ...lines.map((line) => line.width));

  let d = '';
  const pictures = [];
  for (const [index, line] of lines.entries()) {
    const indent = (width - line.width) * ALIGN_SHARES[align];
    const y = (firstBaseline + index * lineHeight) * size;
    for (const run of line.runs) {
      const place = { x: (indent + run.x) * size, y, size };
      if (run.face) d += runPath(run, place);
      else pictures.push(await systemTextNode(run, { ...place, color, bold }));
    }
  }
  return {
    width: width * size,
    height: lines.length * lineHeight * size,
    nodes: [...glyphNodes(d, color, outline), ...pictures],
  };
}
