// A line reader gives, for each step along a line, a probability for every character and for the
// blank, "nothing new here" (connectionist temporal classification).
const BLANK = 0;
const SPACE = 1;

const PLAIN_FORMS = {
  ...{ '‘': "'", '’': "'", '“': '"', '”': '"', '„': '"', '–': '-' },
  ...{ ı: 'i', ł: 'l', Ł: 'L', ø: 'o', Ø: 'O', đ: 'd', Đ: 'D' },
};

/** A character without its accent or typographic flourish. */
export const plainForm = (char) => (PLAIN_FORMS[char] ??= char.normalize('NFD')[0]);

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
 * A reader's output for the stretch of a line from `start` to `end`. Its `glyphs` are the likeliest
 * characters, spaces aside, as `{ char, x, probability }`.
 */
export function readingOf({ best, probabilities }, alphabet, start, end) {
  const size = alphabet.chars.length;
  const stepWidth = (end - start) / best.length;
  const glyphs = [];
  for (let step = 0; step < best.length; step += 1) {
    const index = best[step];
    if (index === BLANK || index === SPACE) continue;
    const probability = probabilities[step * size + index];
    const x = start + (step + 0.5) * stepWidth;
    if (index !== best[step - 1]) glyphs.push({ char: alphabet.chars[index], x, probability });
    else if (probability > glyphs.at(-1).probability)
      Object.assign(glyphs.at(-1), { x, probability });
  }
  return { glyphs, probabilities, alphabet, start, end, stepWidth, steps: best.length };
}

function stepAt({ start, stepWidth, steps }, x) {
  return Math.max(0, Math.min(steps - 1, Math.floor((x - start) / stepWidth)));
}

/** How likely a space is between two places on the line. */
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
 * sum over every way of spreading them over the steps. A character that the reader does not know
 * may be whatever it saw, or nothing.
 */
export function likelihoodOf(reading, chars, from, to) {
  const { probabilities, alphabet } = reading;
  const keys = chars.map(plainForm);
  // Even states are the blanks around the characters, odd states the characters.
  let states = Array.from({ length: 2 * keys.length + 1 }, (_, state) => (state === 0 ? 1 : 0));
  for (let step = stepAt(reading, from), last = stepAt(reading, to); step <= last; step += 1) {
    const row = step * alphabet.chars.length;
    const blank = probabilities[row + BLANK] + probabilities[row + SPACE];
    states = states.map((value, state, before) => {
      const reach = value + (before[state - 1] ?? 0);
      if (state % 2 === 0) return reach * blank;
      const position = (state - 1) / 2;
      const skip = position > 0 && keys[position] !== keys[position - 1] ? before[state - 2] : 0;
      const classes = alphabet.classes.get(keys[position]);
      const chance = classes?.reduce((total, index) => total + probabilities[row + index], 0);
      return (reach + skip) * (chance ?? Math.max(0.1, 1 - blank));
    });
  }
  return states.at(-1) + (states.at(-2) ?? 0);
}
