import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { renderExport } from '../../services/export/renderExport';

/** Writes an export subject in the format that the path's extension names. */
export async function writeExport(subject, outPath, size) {
  const format = extname(outPath).slice(1).toLowerCase().replace('jpg', 'jpeg');
  await writeFile(outPath, await renderExport(subject, { format, size }));
}
