import { angleOf } from './boxes';
import { sum } from './statistics';

// A label along a margin, or a few misread specks, says nothing of how the page lies.
const MIN_LETTERS = 30;
const MIN_SHARE = 0.8;

/** By how many quarters, clockwise, nearly all of a picture's text is turned. 0 if that is unclear. */
export function quartersTurned(blocks) {
  const letters = [0, 0, 0, 0];
  for (const { box, words } of blocks.flatMap((block) => block.lines)) {
    const quarters = (Math.round(angleOf(box) / (Math.PI / 2)) + 4) % 4;
    letters[quarters] += sum(words.map((word) => word.text.length));
  }
  const most = Math.max(...letters);
  return most >= Math.max(MIN_LETTERS, MIN_SHARE * sum(letters)) ? letters.indexOf(most) : 0;
}
