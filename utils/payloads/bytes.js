export const utf8Bytes = (text) => new TextEncoder().encode(text);

// A leading byte order mark is part of the text, and must come back with it.
export const utf8Text = (bytes) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);

export function joinBytes(...parts) {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
