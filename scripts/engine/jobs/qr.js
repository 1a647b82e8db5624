import { codeSubject } from '../../../utils/codes/codeSubject';
import { writeExport } from '../writeExport';

export default async function qr({ text, style, size, out }) {
  await writeExport(codeSubject('QR code', { format: 'qr', payload: text, style }), out, size);
  return true;
}
