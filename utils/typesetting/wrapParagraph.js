import { clustersOf } from './clusters';

// A word with the spaces after it, or its part up to a hyphen, unless that would split "Wi-Fi".
const WORD = /[^ ]{3,}?-(?=[^ ]{3})|[^ ]+ *| +/g;

// Lets text fit a width that was measured from it and then rounded.
const TOLERANCE = 1.001;

/**
 * Breaks a paragraph into lines no wider than `maxWidth`, by the async `measure(text)`. A word too
 * long for a line, such as a link or a Chinese sentence, breaks between characters.
 */
export async function wrapParagraph(paragraph, maxWidth, measure) {
  const fits = async (text) => (await measure(text.trimEnd())) <= maxWidth * TOLERANCE;
  if (await fits(paragraph)) return [paragraph];

  const lines = [''];
  async function append(piece) {
    const line = lines[lines.length - 1];
    if (line === '' || (await fits(line + piece))) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }

  for (const word of paragraph.match(WORD) ?? []) {
    if (await fits(word)) await append(word);
    else {
      if (lines[lines.length - 1] !== '') lines.push('');
      for (const cluster of clustersOf(word)) await append(cluster);
    }
  }
  return lines.map((line) => line.trimEnd());
}
