import { canonicalCode } from './canonicalCode';

// expo-camera's name for each format. `itf14` stands for an ITF of any length.
const FORMAT_OF_TYPE = {
  qr: 'qr',
  ean13: 'ean13',
  ean8: 'ean8',
  upc_a: 'upca',
  upc_e: 'upce',
  code128: 'code128',
  code39: 'code39',
  code93: 'code93',
  itf14: 'itf',
  codabar: 'codabar',
  datamatrix: 'datamatrix',
  pdf417: 'pdf417',
  aztec: 'aztec',
};

export const CAMERA_TYPES = Object.keys(FORMAT_OF_TYPE);

/** `{ format, text }` for an event from any platform's camera, or undefined if it holds none. */
export function codeFromCameraEvent({ type, data, raw }) {
  // On Android `data` is display text, such as only the name on a contact card.
  const text = raw ?? data;
  const format = FORMAT_OF_TYPE[type];
  return format && text ? canonicalCode({ format, text }) : undefined;
}
