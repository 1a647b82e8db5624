import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pageCount, split } from '../../../services/pdf/pdfEngine';
import { parseRanges } from '../../../utils/pdf/parseRanges';

export default async function splitJob({ pdf, ranges: typed, outDir }) {
  const { ranges, error } = parseRanges(typed, await pageCount(pdf, { toChange: true }));
  if (error) throw new Error(error);
  await mkdir(outDir, { recursive: true });
  const parts = await split(pdf, ranges);
  const paths = parts.map((_, index) => join(outDir, `part-${index + 1}.pdf`));
  await Promise.all(parts.map(({ bytes }, index) => writeFile(paths[index], bytes)));
  return paths;
}
