import { saveMedia } from '../services/files/media';
import { newId } from '../services/random';
import { AppError } from '../utils/AppError';
import { now } from '../utils/records/fields';
import { checkpoint } from '../utils/tasks';
import { pdfDocs } from './pdfDocs';

async function newPdfDoc({ name, bytes, pageCount }) {
  const fileUri = await saveMedia(bytes, 'pdf').catch((cause) => {
    const message = 'The PDF could not be saved. Free some space on this device, then retry.';
    throw new AppError('not-saved', message, { cause });
  });
  return { id: newId(), name, fileUri, pageCount, sizeBytes: bytes.length, createdAt: now() };
}

/** Saves every `{ name, bytes, pageCount }` or none of them, and returns their PdfDocs. */
export async function keepPdfs(results, task) {
  const kept = [];
  for (const result of results) {
    await checkpoint(task);
    kept.push(await newPdfDoc(result));
  }
  pdfDocs.replace([...kept, ...pdfDocs.all()]);
  await pdfDocs.flush().catch((error) => {
    // The tool stays open to try again, which must not list the files twice.
    pdfDocs.replace(pdfDocs.all().filter((doc) => !kept.includes(doc)));
    throw error;
  });
  return kept;
}

export const keepPdf = async (name, bytes, pageCount) =>
  (await keepPdfs([{ name, bytes, pageCount }]))[0];
