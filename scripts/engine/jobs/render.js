import { writeFile } from 'node:fs/promises';
import { withPdf } from '../../../services/pdf/pdfEngine';

export default async function render({ pdf, page, width, out }) {
  const { bytes } = await withPdf(pdf, (reader) => reader.render(page, { size: { width } }));
  await writeFile(out, bytes);
  return true;
}
