const BROKEN_WORD = /\p{L}[-\u00ad]$/u;
const DASH = /\S[-–—]$/;
const LOWER_CASE = /^\p{Ll}/u;

/** The text so far, made ready for `next` to follow on the same line. */
function runOn(text, next) {
  const ending = text.slice(-2);
  if (BROKEN_WORD.test(ending) && LOWER_CASE.test(next)) return text.slice(0, -1);
  return DASH.test(ending) ? text : `${text} `;
}

/**
 * The text of recognised blocks, and where each line sits in it: `{ text, spans }`, a span being
 * `{ line, start, end }`. A line that `wraps` runs on into the next, unless breaks are kept.
 */
export function placeLines(blocks, { keepLineBreaks = false } = {}) {
  let text = '';
  const spans = [];
  for (const { lines } of blocks) {
    lines.forEach((line, index) => {
      if (index === 0) text += text ? '\n\n' : '';
      else if (lines[index - 1].wraps && !keepLineBreaks) text = runOn(text, line.text);
      else text += '\n';
      spans.push({ line, start: text.length, end: text.length + line.text.length });
      text += line.text;
    });
  }
  return { text, spans };
}

export const plainText = (blocks, options) => placeLines(blocks, options).text;
