import {
  PDFHexString,
  TextRenderingMode,
  beginText,
  degrees,
  endText,
  popGraphicsState,
  pushGraphicsState,
  setCharacterSqueeze,
  setTextMatrix,
  setTextRenderingMode,
  showText,
} from 'pdf-lib';
import { DEFAULT_FONT } from '../../../constants/fonts';
import { transformPoint } from '../../../utils/scene/matrix';
import { quartersTurned } from '../../../utils/text/quartersTurned';
import { loadFace } from '../../fonts/fonts';
import { embedFont } from '../embedFont';

const distance = ([x0, y0], [x1, y1]) => Math.hypot(x1 - x0, y1 - y0);

/** One baseline and size for the whole line, so that readers keep its words together. */
function lineOperators(line, toPage, face, font) {
  const { ascent, descent, unitsPerEm } = face.font;
  const [topLeft, , bottomRight, bottomLeft] = line.box.map(toPage);
  const [length, height] = [distance(bottomLeft, bottomRight), distance(bottomLeft, topLeft)];
  if (!(length > 0 && height > 0)) return [];
  const [cos, sin] = [0, 1].map((axis) => (bottomRight[axis] - bottomLeft[axis]) / length);
  const size = (height * unitsPerEm) / (ascent - descent);
  const lift = (height * -descent) / (ascent - descent);
  const along = ([x, y]) => (x - bottomLeft[0]) * cos + (y - bottomLeft[1]) * sin;
  const glyphOf = (character) => face.font.glyphForCodePoint(character.codePointAt(0));

  return line.words.flatMap((word, index) => {
    const [start, end] = [word.box[3], word.box[2]].map(toPage).map(along);
    const characters = [...word.text];
    const ems = characters.reduce((sum, c) => sum + glyphOf(c).advanceWidth, 0) / unitsPerEm;
    if (!(ems > 0 && end > start)) return [];
    if (index < line.words.length - 1) characters.push(' ');
    const x = bottomLeft[0] + cos * start - sin * lift;
    const y = bottomLeft[1] + sin * start + cos * lift;
    const matrix = [size * cos, size * sin, -size * sin, size * cos, x, y];
    return [
      setTextMatrix(...matrix.map((value) => Math.round(value * 1000) / 1000)),
      setCharacterSqueeze(Math.round((1000 * (end - start)) / (ems * size)) / 10),
      showText(PDFHexString.of(characters.map((c) => font.encode(glyphOf(c), c)).join(''))),
    ];
  });
}

/** Lays recognised words invisibly over their picture. `matrix` maps its pixels to the page. */
export async function drawTextLayer(page, blocks, matrix) {
  const face = await loadFace(DEFAULT_FONT);
  const font = embedFont(page.doc, face);
  const toPage = (point) => transformPoint(matrix, point);
  const invisible = setTextRenderingMode(TextRenderingMode.Invisible);
  page.pushOperators(pushGraphicsState(), beginText(), invisible, font.select(page));
  for (const line of blocks.flatMap((block) => block.lines)) {
    page.pushOperators(...lineOperators(line, toPage, face, font));
  }
  page.pushOperators(endText(), popGraphicsState());
}

/** Has viewers show the page so that its text is upright. Some also read lines in that order. */
export const standUpright = (page, blocks) =>
  page.setRotation(degrees(((4 - quartersTurned(blocks)) % 4) * 90));
