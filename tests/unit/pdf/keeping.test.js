import { readBytes } from '../../../services/files/files';
import { storage } from '../../../services/storage/storage';
import { keepPdfs } from '../../../stores/pdfDocActions';
import { pdfDocs } from '../../../stores/pdfDocs';

test('a failed save lists nothing, and trying again lists each file once, in order', async () => {
  const results = ['First', 'Second'].map((name, n) => ({
    name,
    bytes: Uint8Array.of(n),
    pageCount: 1,
  }));
  await pdfDocs.load();
  jest.spyOn(storage, 'put').mockRejectedValueOnce(new Error('No space left on device'));
  await expect(keepPdfs(results)).rejects.toMatchObject({ code: 'not-saved' });
  expect(pdfDocs.all()).toEqual([]);

  await keepPdfs(results);
  await pdfDocs.load();
  expect(pdfDocs.all()).toMatchObject([{ name: 'First', sizeBytes: 1 }, { name: 'Second' }]);
  expect(await readBytes(pdfDocs.all()[1].fileUri)).toEqual(Uint8Array.of(1));
});
