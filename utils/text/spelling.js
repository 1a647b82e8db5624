import { plainForm } from './reading';
import { mean } from './statistics';

// The readers see one line at a time. What the rest of the page shows settles some of their doubts.
const SURE_ACCENT = 0.9;
const LONE_ACCENT = 0.97;
const EVERYDAY_ACCENT = 0.6;
const EVERYDAY_ACCENTS = 'àáâãäçèéêëíîïñóôõöùúûü';
const MIN_ACCENT_SHARE = 0.005;
const CURLY_ODDS = -3.5;

// Marks that look like an apostrophe beside the letter.
const WITHOUT_CARON = { ď: "d'", Ľ: "L'", ľ: "l'" };

const isAccented = (char) => plainForm(char) !== char && /\p{L}/u.test(char);

/** Specks pass for accents, so a page with next to none needs better proof of each. */
function accentJudge(glyphs) {
  const sure = glyphs.filter((glyph) => glyph.probability > SURE_ACCENT && isAccented(glyph.char));
  const counts = new Map();
  for (const letter of sure.map((glyph) => glyph.char.toLowerCase())) {
    counts.set(letter, (counts.get(letter) ?? 0) + 1);
  }
  const isAccentedPage = sure.length > MIN_ACCENT_SHARE * glyphs.length;
  const isTurkish = [...'şğüöç'].some((letter) => counts.has(letter));
  return ({ char, probability }) => {
    const letter = char.toLowerCase();
    if (letter === 'ı') return isTurkish;
    if (isAccentedPage && counts.get(letter) > 1) return true;
    if (isAccentedPage && EVERYDAY_ACCENTS.includes(letter)) return probability > EVERYDAY_ACCENT;
    return probability > LONE_ACCENT;
  };
}

/** A page keeps to one style of quotation mark. */
function withQuotes(text, isCurly) {
  // The two strokes of a double mark are often read once more, or one by one.
  const straight = text.replace(/['‘’"“”]{2,}|[“”]/g, '"').replace(/[‘’]/g, "'");
  if (!isCurly) return straight;
  if (text === '“') return text;
  return straight
    .replace(/^([([]?)"(?=.)/, '$1“')
    .replace(/^([([“]?)'(?=\p{L})/u, '$1‘')
    .replace(/"/g, '”')
    .replace(/'/g, '’');
}

// In many typefaces I, l and 1 look the same, as do O and 0: the letters around them decide.
const LOOK_ALIKES = [
  [/^l(?=[bcdfgmnprstvz]\p{Ll}{2}|l(?:s?$|s?[/,.])|[fnst]$)/u, () => 'I'],
  [/^([("“]?)l(?=ll)/, (_, before) => `${before}I`],
  [/(\d)[ðøØ]|[ðøØ](?=\d)/g, (_, before = '') => `${before}0`],
  [/€(?=\p{L})/u, () => 'E'],
  [/(\p{L})"(?=\p{Ll})/u, (_, before) => `${before}'`],
  [/^ÉI$/, () => 'Él'],
  [/æ?œu|æu/, () => 'œu'],
  [/(\p{Ll}{2})I(?=\p{Ll}{2})/gu, (_, before) => `${before}l`],
  [/^(\p{Lu}{2,})l(?=\p{Lu}+$)/u, (_, before) => `${before}I`],
  [/^\p{Lu}+(?:0\p{Lu}+)+[.,:]?$/u, (word) => (word.length > 7 ? word.replace(/0/g, 'O') : word)],
  [/^[$€£]?\d[\d.,:]*O[\d.,:O]*\d$/, (word) => word.replace(/O/g, '0')],
];

// A form's blank line, the side of a box and a receipt's row of stars are not writing.
const RULES = [
  [/^_+(?=[\p{L}\d][^_]*$)|(?<=^[^_]*[\p{L}\d:])_+$/u, () => ''],
  [/(?<=[\p{L}\d])\[$/u, () => ''],
  [/\*{2,}(?:[ckx]\*+)+/gi, (row) => '*'.repeat(row.length)],
];

const SPANISH_LOOK_ALIKES = [
  [/^i(?=\p{Lu}\p{Ll})(?!P[ah]|Pod|Mac)/u, () => '¡'],
  [/^EI$/, () => 'El'],
];

/** In many typefaces ß is read as B, fs or ls, or as itself beside one of those. */
function withEszetts(glyphs) {
  const mended = [];
  glyphs.forEach((glyph, index) => {
    const isSecondHalf =
      mended.at(-1)?.char === 'ß' &&
      (glyphs[index - 1].char === 'ß' ? 'B' : 'sšß').includes(glyph.char);
    if (!isSecondHalf)
      mended.push(index > 0 && glyph.couldBeEszett ? { ...glyph, char: 'ß' } : glyph);
  });
  return mended;
}

/** Lines of glyphs as lines `{ box, words }`, each word `{ text, box, confidence }`. */
export function spellLines(lines) {
  const glyphs = lines.flatMap((line) => line.words.flatMap((word) => word.glyphs));
  const keepsAccent = accentJudge(glyphs);
  const curls = glyphs.map((glyph) => glyph.curl).filter((curl) => curl !== undefined);
  const isCurly =
    curls.length > 0 ? mean(curls) > CURLY_ODDS : glyphs.some(({ char }) => /[“”]/.test(char));

  const has = (chars) => glyphs.some((g) => g.probability > SURE_ACCENT && chars.includes(g.char));
  const [isGerman, isSpanish] = [has('äöüß'), has('¿ñ')];
  const mendings = [...RULES, ...LOOK_ALIKES, ...(isSpanish ? SPANISH_LOOK_ALIKES : [])];

  const charOf = (glyph) =>
    isAccented(glyph.char) && !keepsAccent(glyph)
      ? (WITHOUT_CARON[glyph.char] ?? plainForm(glyph.char))
      : glyph.char;
  const textOf = (word) =>
    mendings.reduce(
      (text, [pattern, mend]) => text.replace(pattern, mend),
      withQuotes((isGerman ? withEszetts(word.glyphs) : word.glyphs).map(charOf).join(''), isCurly),
    );

  const spell = (word) => ({
    text: textOf(word),
    box: word.box,
    confidence: Math.min(...word.glyphs.map((glyph) => glyph.confidence)),
  });
  // A table's rule beside the text is read as a bar.
  return lines.map(({ box, words }) => ({
    box,
    words: words.map(spell).filter(({ text }) => text !== '|'),
  }));
}
