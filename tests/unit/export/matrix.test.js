import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { decodePixels } from '../../../services/codeScanner/codeScanner';
import { checkExport } from '../../../services/export/checkExport';
import { renderExport } from '../../../services/export/renderExport';
import { tempFile } from '../../../services/files/media';
import { withPdf } from '../../../services/pdf/pdfEngine';
import { MATRIX_CODES, SIZES, STILL_FORMATS, subjectOf } from '../../support/exportMatrix';
import { pixelsOnWhite } from '../../support/pictures';

const READING_SIZE = 700;

async function measure(bytes, format) {
  if (format !== 'pdf') return sharp(bytes).metadata();
  const [page, another] = (await PDFDocument.load(bytes)).getPages();
  return { format: another ? 'several pages' : 'pdf', ...page.getSize() };
}

/** Pixels are read as they are, or smaller; vectors are drawn at one size that suits a scanner. */
async function pixelsOf(bytes, format, size) {
  if (format === 'svg') {
    const density = (72 * READING_SIZE) / size;
    return pixelsOnWhite(await sharp(bytes, { density }).png().toBuffer());
  }
  if (format !== 'pdf') return pixelsOnWhite(bytes, READING_SIZE);
  const { location } = await tempFile('code.pdf', bytes);
  const page = await withPdf(location, (pdf) => pdf.render(1, { size: { width: READING_SIZE } }));
  return pixelsOnWhite(page.bytes);
}

describe.each(MATRIX_CODES)('$title', (code) => {
  const cases = STILL_FORMATS.flatMap((format) => SIZES.map((size) => [format, size]));

  test.each(cases)('as %s at %i px', async (format, size) => {
    const subject = await subjectOf(code);
    const { width, height } = await subject.sceneAt(0);
    const bytes = await renderExport(subject, { format, size });

    const file = await measure(bytes, format);
    expect(file.format).toBe(format);
    expect(Math.max(file.width, file.height)).toBeCloseTo(size, 3);
    expect(Math.abs(file.height - (file.width * height) / width)).toBeLessThanOrEqual(1);

    const { problems, fix } = await checkExport(subject, { format, size, jpegQuality: 90 });
    if (size === code.tooSmallAt && ['png', 'jpeg'].includes(format)) {
      expect(problems).toEqual([`${size} px is too small for this much detail.`]);
      expect(Number(fix.changes.size)).toBeGreaterThan(size);
      return;
    }
    expect(problems).toEqual([]);
    const readings = await decodePixels(await pixelsOf(bytes, format, size), code.format);
    expect(readings).toEqual([{ format: code.format, text: code.read }]);
  });
});
