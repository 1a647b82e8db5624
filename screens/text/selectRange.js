export function selectRange(input, { start, end }) {
  input.focus();
  input.setSelection(start, end);
}
