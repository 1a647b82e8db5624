const ENDINGS = ['%%EOF', 'startxref', 'trailer'];
const OBJECTS = ['endobj', ' obj'];
const INITIALS = new Set([...ENDINGS, ...OBJECTS].map((word) => word.charCodeAt(0)));

/**
 * Whether a file stops among its objects, as a broken download does. Both libraries would open what
 * is left and lose the rest without a word. Padding or junk after the end is fine.
 */
export function isTruncated(bytes) {
  for (let at = bytes.length - 1; at >= 0; at -= 1) {
    if (!INITIALS.has(bytes[at])) continue;
    const text = String.fromCharCode(...bytes.subarray(at, at + 9));
    if (ENDINGS.some((word) => text.startsWith(word))) return false;
    if (OBJECTS.some((word) => text.startsWith(word))) return true;
  }
  return true;
}
