// How values cross between the phone bundle (the guest) and Node (the host). Data is copied.
// Anything else, such as a function or a Skia image, stays with the host and crosses as a number.

const TYPED_ARRAYS = { Uint8ClampedArray, Int32Array, Float32Array, Uint8Array };

const isPlain = (value) => [Object.prototype, null].includes(Object.getPrototypeOf(value));

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** `side` is `{ packBytes(bytes), handleOf(value, owner) }`. */
export function pack(value, side, owner) {
  if (value === undefined) return { kind: 'undefined' };
  if (value === null || !['object', 'function'].includes(typeof value)) return value;
  const handle = () => ({ kind: typeof value, handle: side.handleOf(value, owner) });
  if (typeof value === 'function') return handle();
  if (Array.isArray(value)) return value.map((item) => pack(item, side));
  if (ArrayBuffer.isView(value)) {
    const bytes = new Uint8Array(value.buffer, value.byteOffset, value.byteLength);
    const type = Object.keys(TYPED_ARRAYS).find((name) => value instanceof TYPED_ARRAYS[name]);
    return { kind: 'bytes', type, bytes: side.packBytes(bytes) };
  }
  if (!isPlain(value)) return handle();
  return { kind: 'fields', fields: mapValues(value, (field) => pack(field, side, value)) };
}

/** `side` is `{ unpackBytes(packed), valueOf(handle, kind) }`. */
export function unpack(packed, side) {
  if (packed === null || typeof packed !== 'object') return packed;
  if (Array.isArray(packed)) return packed.map((item) => unpack(item, side));
  const { kind, type, bytes, fields, handle } = packed;
  if (kind === 'undefined') return undefined;
  if (kind === 'bytes') return new TYPED_ARRAYS[type](side.unpackBytes(bytes).buffer);
  if (kind === 'fields') return mapValues(fields, (field) => unpack(field, side));
  return side.valueOf(handle, kind);
}
