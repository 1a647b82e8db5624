// A line reader gives, for each step along a line, a probability for every character and for the
// blank, "nothing new here" (connectionist temporal classification). Places along a line are
// counted in line heights from its start.
const BLANK = 0;
const SPACE = 1;

// How well a character that a reader cannot spell stands in for whatever it saw there.
const EVERYDAY_CHARS = 'ß€£¥œŒ¿¡«';
const EVERYDAY_FIT = 0.5;
const RARE_FIT = 0.02;

const plainForms = {
  ...{ '‘': "'", '’': "'", '“': '"', '”': '"', '„': '"', '–': '-' },
  ...{ ı: 'i', ł: 'l', Ł: 'L', ø: 'o', Ø: 'O', đ: 'd', Đ: 'D', ħ: 'h', Ħ: 'H' },
};

/** A character without its accent or typographic flourish. */
export const plainForm = (char) => (plainForms[char] ??= char.normalize('NFD')[0]);

/** What a reader can spell. Its classes start with the blank and the space. */
export function alphabetOf(chars) {
  const classes = new Map();
  chars.forEach((char, index) => {
    const key = char && plainForm(char);
    classes.set(key, [...(classes.get(key) ?? []), index]);
  });
  return { chars, classes };
}

/**
 * A reader's outputs for the stretch of a line from `start` to `end`. Its `glyphs` are the likeliest
 * characters, spaces aside, as `{ char, x, probability }`.
 */
export function readingOf({ best, probabilities, ink }, alphabet, start, end) {
  const stepWidth = (end - start) / best.length;
  const glyphs = [];
  for (let step = 0; step < best.length; step += 1) {
    const index = best[step];
    if (index === BLANK || index === SPACE) continue;
    const glyph = {
      char: alphabet.chars[index],
      x: start + (step + 0.5) * stepWidth,
      probability: probabilities[step * alphabet.chars.length + index],
    };
    if (index !== best[step - 1]) glyphs.push(glyph);
    else if (glyph.probability > glyphs.at(-1).probability) glyphs[glyphs.length - 1] = glyph;
  }
  return { glyphs, probabilities, ink, alphabet, start, end, stepWidth, steps: best.length };
}

const stepAt = ({ start, stepWidth, steps }, x) =>
  Math.max(0, Math.min(steps - 1, Math.floor((x - start) / stepWidth)));

/** How likely the reader found exactly `char` at a place. */
export function chanceAt(reading, x, char) {
  const { chars } = reading.alphabet;
  return reading.probabilities[stepAt(reading, x) * chars.length + chars.indexOf(char)];
}

/** How likely a space is between two places. */
export function spaceBetween(reading, from, to) {
  const size = reading.alphabet.chars.length;
  let none = 1;
  for (let step = stepAt(reading, from), last = stepAt(reading, to); step <= last; step += 1) {
    none *= 1 - reading.probabilities[step * size + SPACE];
  }
  return 1 - none;
}

/**
 * How likely it is that `chars` are what stands between two places, accents and spaces aside: the
 * sum over every way of spreading them over the steps.
 */
export function likelihoodOf(reading, chars, from, to) {
  const { probabilities, alphabet } = reading;
  const keys = chars.map(plainForm);
  const classes = keys.map((key) => alphabet.classes.get(key));
  // The chance of having come as far as each character, and as far as the blank before each.
  const on = new Float64Array(keys.length);
  const before = new Float64Array(keys.length + 1);
  before[0] = 1;
  for (let step = stepAt(reading, from), last = stepAt(reading, to); step <= last; step += 1) {
    const row = step * alphabet.chars.length;
    const blank = probabilities[row + BLANK] + probabilities[row + SPACE];
    for (let i = keys.length - 1; i >= 0; i -= 1) {
      let chance = 0;
      if (!classes[i]) chance = Math.max(0.1, 1 - blank);
      else
        for (let k = 0; k < classes[i].length; k += 1) chance += probabilities[row + classes[i][k]];
      const straightOn = i > 0 && keys[i] !== keys[i - 1] ? on[i - 1] : 0;
      before[i + 1] = (before[i + 1] + on[i]) * blank;
      on[i] = (on[i] + before[i] + straightOn) * chance;
    }
    before[0] *= blank;
  }
  return keys
    .filter((_, i) => !classes[i])
    .reduce(
      (total, key) => total * (EVERYDAY_CHARS.includes(key) ? EVERYDAY_FIT : RARE_FIT),
      before[keys.length] + (on[keys.length - 1] ?? 0),
    );
}
