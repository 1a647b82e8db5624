import { writeFile } from 'node:fs/promises';
import { merge } from '../../../services/pdf/pdfEngine';

export default async function mergeJob({ pdfs, out }) {
  await writeFile(out, (await merge(pdfs)).bytes);
  return true;
}
