import { codeSubject } from '../../../utils/codes/codeSubject';
import { checkBarcode } from '../../../utils/codes/formats';
import { writeExport } from '../writeExport';

export default async function barcode({ format, value, style, size, out }) {
  await writeExport(codeSubject('Barcode', { format, payload: value, style }), out, size);
  return checkBarcode(format, value).value;
}
