const BROKEN_WORD = /\p{L}-$/u;
const DASH = /\S[-–—]$/;
const LOWER_CASE = /^\p{Ll}/u;

/** A wrapped line's text, and what follows it when the break is kept and when it is not. */
function wrapOf(text, next) {
  if (BROKEN_WORD.test(text) && LOWER_CASE.test(next)) {
    return { text: text.slice(0, -1), broken: '-\n', joined: '' };
  }
  return { text, broken: '\n', joined: DASH.test(text) ? '' : ' ' };
}

/** The lines of recognised blocks, each as `{ line, text, broken, joined }`. */
export const linesWithEndings = (blocks) =>
  blocks.flatMap(({ lines }, blockIndex) =>
    lines.map((line, index) => {
      const next = lines[index + 1];
      if (next && line.wraps) return { line, ...wrapOf(line.text, next.text) };
      const blockEnding = blockIndex < blocks.length - 1 ? '\n\n' : '';
      const ending = next ? '\n' : blockEnding;
      return { line, text: line.text, broken: ending, joined: ending };
    }),
  );

/** The text of recognised blocks. A paragraph's lines are joined, unless breaks are kept. */
export const plainText = (blocks, { keepLineBreaks = false } = {}) =>
  linesWithEndings(blocks)
    .map(({ text, broken, joined }) => text + (keepLineBreaks ? broken : joined))
    .join('');
