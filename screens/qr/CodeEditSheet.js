import BarcodeEditSheet from '../barcode/BarcodeEditSheet';
import QrEditSheet from './QrEditSheet';

/**
 * Edits `code` (`{ format, payload?, style? }`) in place, and gives the result to `onDone(code)`.
 * The payload it gives is valid, and already encrypted if Encrypt is on.
 */
export default function CodeEditSheet({ visible, ...props }) {
  if (!visible) return null;
  return props.code.format === 'qr' ? <QrEditSheet {...props} /> : <BarcodeEditSheet {...props} />;
}
