const isPng = (bytes) => bytes[0] === 0x89 && bytes[1] === 0x50;

export const isJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8;

const SIGNATURE_BYTES = 8;
const CHANNELS_BY_COLOR_TYPE = { 0: 1, 2: 3 };

function pngChunks(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const chunks = [];
  for (let at = SIGNATURE_BYTES; at + 8 <= bytes.length; at += 12 + view.getUint32(at)) {
    const type = String.fromCharCode(...bytes.subarray(at + 4, at + 8));
    chunks.push({ type, data: bytes.subarray(at + 8, at + 8 + view.getUint32(at)) });
  }
  return chunks;
}

function joined(parts) {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/**
 * `{ width, height, channels, data }` for a whole, opaque, 8-bit grey or RGB PNG, whose compressed
 * rows a PDF can hold as they are. Any other picture gives undefined.
 */
export function plainPngRows(bytes) {
  if (!isPng(bytes)) return undefined;
  const chunks = pngChunks(bytes);
  const has = (name) => chunks.some(({ type }) => type === name);
  if (!has('IEND') || has('tRNS')) return undefined;

  const header = chunks[0].data;
  const [bitDepth, colorType, , , interlacing] = header.subarray(8);
  const channels = CHANNELS_BY_COLOR_TYPE[colorType];
  if (!channels || bitDepth !== 8 || interlacing !== 0) return undefined;

  const view = new DataView(header.buffer, header.byteOffset);
  const data = joined(chunks.filter(({ type }) => type === 'IDAT').map((chunk) => chunk.data));
  return { width: view.getUint32(0), height: view.getUint32(4), channels, data };
}
