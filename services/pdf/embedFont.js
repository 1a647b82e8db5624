import {
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFString,
  beginText,
  endText,
  popGraphicsState,
  pushGraphicsState,
  setFillingRgbColor,
  setFontAndSize,
  setTextMatrix,
  showText,
} from 'pdf-lib';
import { hex4, toUnicodeMap } from '../../utils/pdf/toUnicodeMap';
import { rgbOf } from '../../utils/scene/paint';

// pdf-lib's own font embedder is written for fontkit 1, and shapes text again by itself.

const SYMBOLIC = 4;
const fontsOf = new WeakMap();

/** The six capitals before a subset's name, which tell it from other subsets of the font. */
function subsetTag(characters) {
  const hash = characters.reduce((sum, { glyph }) => (sum * 31 + glyph.id) % 26 ** 6, 0);
  const letter = (_, place) => String.fromCharCode(65 + (Math.floor(hash / 26 ** place) % 26));
  return Array.from({ length: 6 }, letter).join('');
}

function fontDictionary(context, { name, font }, characters) {
  const stream = (data, entries) => context.register(context.flateStream(data, entries));
  const thousandths = (units) => Math.round((units * 100000) / font.unitsPerEm) / 100;
  const subset = font.createSubset();
  const glyphIds = [0, ...characters.map(({ glyph }) => subset.includeGlyph(glyph))];
  const file = subset.encode();
  const { minX, minY, maxX, maxY } = font.bbox;
  const BaseFont = `${subsetTag(characters)}+${name}`;
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: BaseFont,
    Flags: SYMBOLIC,
    FontBBox: [minX, minY, maxX, maxY].map(thousandths),
    ItalicAngle: 0,
    Ascent: thousandths(font.ascent),
    Descent: thousandths(font.descent),
    CapHeight: thousandths(font.capHeight),
    StemV: 0,
    FontFile2: stream(file, { Length1: file.length }),
  });
  const glyphs = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    CIDToGIDMap: stream(Uint8Array.from(glyphIds.flatMap((id) => [id >> 8, id & 255]))),
    FontDescriptor: context.register(descriptor),
    W: [1, characters.map(({ glyph }) => thousandths(glyph.advanceWidth))],
  });
  return context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(glyphs)],
    ToUnicode: stream(toUnicodeMap(characters.map(({ text }) => text))),
  });
}

function newFont(doc, face) {
  const ref = doc.context.nextRef();
  const key = PDFName.of(`${face.name}-${ref.objectNumber}`);
  const characters = [];
  const codes = new Map();
  // `doc.save()` calls `embed` on each of its fonts, when every glyph in use is known.
  doc.fonts.push({
    embed: async () => doc.context.assign(ref, fontDictionary(doc.context, face, characters)),
  });
  return {
    /** The operator that selects the font on a page, at size 1. */
    select(page) {
      page.node.setFontDictionary(key, ref);
      return setFontAndSize(key, 1);
    },
    /** The code, in hex, that draws `glyph` and is copied as `text`. */
    encode(glyph, text) {
      const id = `${glyph.id} ${text}`;
      if (!codes.has(id)) codes.set(id, hex4(characters.push({ glyph, text })));
      return codes.get(id);
    },
  };
}

/** A face from `loadFace` as a font of the document, holding only the glyphs that are used. */
export function embedFont(doc, face) {
  if (!fontsOf.has(doc)) fontsOf.set(doc, new Map());
  const fonts = fontsOf.get(doc);
  if (!fonts.has(face.name)) fonts.set(face.name, newFont(doc, face));
  return fonts.get(face.name);
}

const textOf = (glyph) => String.fromCodePoint(...glyph.codePoints);

/**
 * Draws a run from `shapeLine` that has a face, as selectable text. Its baseline starts at (x, y)
 * in PDF user space.
 */
export function drawRun(page, run, { x, y, size, color }) {
  const font = embedFont(page.doc, run.face);
  const round = (value) => Math.round(value * 1000) / 1000;
  const glyphs = run.glyphs.flatMap((placed) => [
    setTextMatrix(size, 0, 0, size, round(x + placed.x * size), round(y + placed.y * size)),
    showText(PDFHexString.of(font.encode(placed.glyph, textOf(placed.glyph)))),
  ]);
  // Shaping can reorder letters, as in Devanagari; readers are then told what was typed.
  if (!run.rtl && run.glyphs.map(({ glyph }) => textOf(glyph)).join('') !== run.text) {
    const typed = page.doc.context.obj({ ActualText: PDFHexString.fromText(run.text) });
    glyphs.unshift(PDFOperator.of('BDC', [PDFName.of('Span'), typed]));
    glyphs.push(PDFOperator.of('EMC'));
  }
  const ink = setFillingRgbColor(...rgbOf(color));
  page.pushOperators(pushGraphicsState(), ink, beginText(), font.select(page));
  page.pushOperators(...glyphs, endText(), popGraphicsState());
}
