import { distanceToBox, pointIn } from './boxes';

/** Where two lines' boxes overlap, one may read a letter of the other's word. Drops such letters. */
export function withoutEchoes(lines) {
  function isEcho(word, ownLine) {
    const center = pointIn(word.box, 0.5, 0.5);
    const covers = ({ box }) => distanceToBox(center, box) === 0;
    return lines.some(
      (line) =>
        line !== ownLine &&
        covers(line) &&
        line.words.some((other) => other.text.length > 1 && covers(other)),
    );
  }
  return lines.map((line) => {
    const ends = [line.words[0], line.words.at(-1)];
    const isSuspect = (word) => word.text.length === 1 && ends.includes(word);
    return {
      ...line,
      words: line.words.filter((word) => !(isSuspect(word) && isEcho(word, line))),
    };
  });
}
