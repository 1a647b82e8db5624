import { useState } from 'react';
import { applyEdit, editBetween, partsOf } from '../../utils/text/textParts';

function partIn(whole, choose) {
  const parts = partsOf(whole);
  const index = Math.min(choose(parts), parts.length - 1);
  return { whole, index, count: parts.length, ...parts[index] };
}

/**
 * The part of a text that its field shows. It grows and shrinks with what is typed, and the text is
 * parted afresh when it changes in any other way. `onEdit` gets an edit of the whole text.
 */
export function useTextPart(whole, onEdit) {
  const [part, setPart] = useState(() => partIn(whole, () => 0));
  if (part.whole !== whole) setPart(partIn(whole, () => part.index));
  const text = part.whole.slice(part.start, part.end);

  return {
    ...part,
    text,
    type(typed) {
      const own = editBetween(text, typed);
      const edit = { ...own, start: part.start + own.start, end: part.start + own.end };
      setPart({ ...part, whole: applyEdit(whole, edit), end: part.start + typed.length });
      onEdit(edit);
    },
    show: (index) => setPart(partIn(whole, () => index)),
    showPlace(place) {
      if (place >= part.start && place < part.end) return;
      setPart(partIn(whole, (parts) => parts.findLastIndex(({ start }) => start <= place)));
    },
  };
}
