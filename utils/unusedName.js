/** "menu.pdf" becomes "menu (2).pdf" when a file of that name, in any case, is already there. */
export function unusedName(name, takenNames) {
  const taken = new Set([...takenNames].map((other) => other.toLowerCase()));
  let candidate = name;
  for (let copy = 2; taken.has(candidate.toLowerCase()); copy += 1) {
    candidate = name.replace(/(\.[^.]+)?$/, ` (${copy})$1`);
  }
  return candidate;
}
