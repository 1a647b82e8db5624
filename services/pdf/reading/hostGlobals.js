import { decodeImage, withImage } from '../../pixels/pixels';

// What pdf.js needs of its platform, besides a canvas.

/** Leaves JPEGs to Skia: decoding one photo in JavaScript takes most of a minute on a phone. */
export class ImageDecoder {
  static isTypeSupported = async (type) => type === 'image/jpeg';

  constructor({ data }) {
    this.jpeg = new Uint8Array(data);
  }

  decode() {
    return withImage(decodeImage(this.jpeg), (image) => {
      const [width, height] = [image.width(), image.height()];
      const size = { width, height, displayWidth: width, displayHeight: height };
      return { image: { ...size, jpeg: this.jpeg, close() {} } };
    });
  }

  close() {}
}

/** PDF strings are UTF-8 or UTF-16, and Hermes promises only the first. */
export class PdfTextDecoder {
  constructor(encoding = 'utf-8', options) {
    this.encoding = encoding;
    if (!encoding.startsWith('utf-16')) return new TextDecoder(encoding, options);
  }

  decode(bytes) {
    const [high, low] = this.encoding === 'utf-16be' ? [0, 1] : [1, 0];
    let text = '';
    for (let at = 0; at + 1 < bytes.length; at += 2) {
      text += String.fromCharCode((bytes[at + high] << 8) | bytes[at + low]);
    }
    return text.replace(/^\ufeff/, '');
  }
}

function copyOf(value, copies) {
  if (typeof value !== 'object' || value === null) return value;
  if (value.byteLength !== undefined) return value;
  if (Array.isArray(value)) return value.map((item) => copyOf(item, copies));
  if (value instanceof Map) return new Map(copyOf([...value], copies));
  if (value instanceof Set) return new Set(copyOf([...value], copies));
  if (copies.has(value)) return copies.get(value);
  const copy = {};
  copies.set(value, copy);
  for (const key of Object.keys(value)) copy[key] = copyOf(value[key], copies);
  return copy;
}

/**
 * Copies a message between pdf.js's two halves, sharing its bytes, which neither changes once sent.
 * Expo's structuredClone would spread every file and picture into an array of numbers.
 */
export const copyMessage = (message) => copyOf(message, new Map());
