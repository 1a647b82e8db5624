import { AppError } from '../AppError';
import { styleSchema } from '../records/codeItem';
import { backgroundNode, groupNode } from '../scene/nodes';
import { barcodeDrawing } from './barcodeDrawing';
import { checkBarcode } from './formats';
import { qrDrawing } from './qrDrawing';

/**
 * The scene of a QR code or barcode, one unit a module. `style` may be partial. A value that the
 * format cannot hold throws an AppError that says how to mend it.
 */
export async function codeScene({ format, payload, style: givenStyle }) {
  const { value, error } = checkBarcode(format, payload);
  if (error) throw new AppError('invalid-value', error);

  const style = styleSchema.parse(givenStyle ?? {});
  const { width, height, nodes } =
    format === 'qr' ? qrDrawing(value, style) : await barcodeDrawing(format, value, style);
  const code = { format, text: value, width, height, moduleSize: 1, style };
  const background = style.transparentBg ? [] : [backgroundNode(width, height, style.bg)];
  return { width, height, nodes: [...background, groupNode(nodes, { code })] };
}
