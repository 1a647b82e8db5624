import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { PDFDocument } from 'pdf-lib';
import { exists } from '../../services/files/files';
import { pickDocuments } from '../../services/files/pickDocuments';
import { pagePicture } from '../../services/pdf/pagePictures';
import { split, withPdf } from '../../services/pdf/pdfEngine';
import { openPicked } from '../../services/pdf/pickedPdfs';
import { keepPdf } from '../../stores/pdfDocActions';
import { pdfDocs } from '../../stores/pdfDocs';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked PDF is split, kept, read and drawn through the phone’s files', async () => {
  const doc = await PDFDocument.create();
  ['One', 'Two'].forEach((text) => doc.addPage([144, 72]).drawText(text, { x: 10, y: 30 }));
  const copy = new File(Paths.cache, 'picked.pdf');
  await copy.write(await doc.save());
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Notes.pdf', uri: copy.uri }] });

  const { sources, refused } = await openPicked(await pickDocuments(), { toChange: true });
  expect(refused).toEqual([]);
  expect(sources).toMatchObject([{ name: 'Notes', pageCount: 2 }]);
  expect(await exists(copy.uri)).toBe(false);

  const [part] = await split(sources[0].location, [{ first: 2, last: 2 }]);
  await pdfDocs.load();
  const { fileUri } = await keepPdf('Notes page 2', part.bytes, part.pageCount);
  await withPdf(fileUri, async (reader) => {
    expect(await reader.extractText(1)).toEqual({ text: 'Two', hasTextLayer: true });
    expect(await pagePicture(reader, 1, { format: 'png' })).toMatchObject({
      width: 400,
      height: 200,
    });
  });
});
