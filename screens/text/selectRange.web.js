/** A browser scrolls to the caret only as a field takes the focus. */
export function selectRange(input, { start, end }) {
  input.blur();
  input.setSelectionRange(start, start);
  input.focus();
  input.setSelectionRange(start, end);
}
