import { truncate } from 'node:fs/promises';
import { PDFDocument } from 'pdf-lib';
import { addImage, merge, pageCount, split } from '../../../services/pdf/pdfEngine';
import { openPicked } from '../../../services/pdf/pickedPdfs';
import { BOX, CORNER, name } from '../../support/pdfEditing';
import { onDisk, textOf } from '../../support/pdfFiles';
import * as samples from '../../support/samplePdfs';

describe('faults that viewers pass over', () => {
  const TEXT = 'BT /F 9 Tf 9 9 Td (Go upstream) Tj ET';
  const FILE = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count 1/Kids[3 0 R]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 99 99]/Contents 4 0 R/Annots[]
/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Courier>>>>>>>> endobj
4 0 obj <</Length 5 0 R>> stream
${TEXT}
endstream endobj
5 0 obj ${TEXT.length} endobj
6 0 obj <</Subtype/Widget/Rect[0 0 1 1]/Parent 4 0 R>> endobj
trailer <</Root 1 0 R>>
startxref 0
%%EOF`;
  const fileWith = (from, to) => onDisk(Buffer.from(FILE.replace(from, to)));

  test.each([
    ['no header', '%PDF-1.4', ''],
    ['no number after startxref', 'startxref 0', 'startxref'],
    ['a broken trailer', '<</Root 1 0 R>>', '<</Root 1 0 R /ID [<90'],
    ['a field whose parent is no field', '/Annots[]', '/Annots[6 0 R]'],
  ])('a file with %s is merged', async (_, from, to) => {
    const { bytes } = await merge([await fileWith(from, to)]);
    expect(await textOf(await onDisk(bytes), 1)).toBe('Go upstream');
  });

  test('a stream whose length is a reference ends where it should', async () => {
    const { bytes } = await merge([await fileWith('', '')]);
    const contents = (await PDFDocument.load(bytes)).getPage(0).node.Contents();
    expect(contents.getContentsString()).toBe(TEXT);
  });

  test('a page that cannot be parsed stops a merge, and is not left out', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const damaged = FILE.replace('[3 0 R]', '[3 0 R 6 0 R]').replace('<</Subtype', '<<x/Subtype');
    await expect(merge([await onDisk(Buffer.from(damaged))])).rejects.toMatchObject({
      code: 'unreadable',
    });
  });
});

describe('a faulty page tree', () => {
  /** `arrange(pages, root)` gives the root's kids. */
  const treeOf = (count, arrange) =>
    onDisk(
      samples.labelledPdf('A', 3, ({ context, catalog }, pages) => {
        const kids = arrange(
          pages.map(({ ref }) => ref),
          catalog.get(name('Pages')),
        );
        catalog.Pages().set(name('Kids'), context.obj(kids));
        catalog.Pages().set(name('Count'), context.obj(count));
      }),
    );

  test.each([
    ['loops in place of a page', 2, ([first], root) => [first, root]],
    ['hides pages behind a loop', 3, ([first, ...rest], root) => [first, root, ...rest]],
    ['counts too few pages', 2, (pages) => pages],
  ])('that %s is refused, since other pages were shown', async (_, count, arrange) => {
    const path = await treeOf(count, arrange);
    expect(await pageCount(path)).toBe(2);
    const calls = [
      () => merge([path]),
      () => split(path, [{ first: 1, last: 1 }]),
      () => addImage(path, 1, CORNER, BOX),
    ];
    for (const call of calls) await expect(call()).rejects.toMatchObject({ code: 'unreadable' });
  });

  test('that counts too many pages gives those that were shown', async () => {
    const path = await treeOf(7, (pages) => pages);
    expect([await pageCount(path), (await merge([path])).pageCount]).toEqual([3, 3]);
  });
});

describe('files that cannot be used', () => {
  const whole = () => samples.labelledPdf('A', 3);

  test.each([
    ['empty', async () => new Uint8Array(0)],
    ['not a PDF', async () => Buffer.from('Dear reader, %%EOF')],
    ['a header only', async () => Buffer.from('%PDF-1.7\n')],
    ['a header and an ending only', async () => Buffer.from('%PDF-1.7\n%%EOF\n')],
    ['cut in half', async () => (await whole()).slice(0, 700)],
    [
      'cut within an update',
      async () => Buffer.concat([await whole(), Buffer.from('\n9 0 obj\n<<')]),
    ],
    ['without pages', async () => (await PDFDocument.create()).save({ addDefaultPage: false })],
  ])('%s is unreadable to every call', async (_, make) => {
    const path = await onDisk(make());
    const calls = [
      () => pageCount(path),
      () => textOf(path, 1),
      async () => merge([await onDisk(whole()), path]),
      () => split(path, [{ first: 1, last: 1 }]),
      () => addImage(path, 1, CORNER, BOX),
    ];
    for (const call of calls) {
      await expect(call()).rejects.toMatchObject({
        code: 'unreadable',
        message: "This PDF can't be opened",
      });
    }
  });

  test('padding after the end is no damage', async () => {
    const path = await onDisk(Buffer.concat([await whole(), Buffer.alloc(3000)]));
    expect((await merge([path, path])).pageCount).toBe(6);
  });

  test('a file, or a merge, past 200 MB is refused by name of the limit', async () => {
    const path = await onDisk(whole());
    await truncate(path, 150e6);
    await expect(merge([path, path])).rejects.toThrow(
      'Together these PDFs are 300 MB. The limit is 200 MB.',
    );
    await truncate(path, 201e6);
    await expect(pageCount(path)).rejects.toThrow('This PDF is 201 MB. The limit is 200 MB.');
  });

  test('one bad file among those picked does not cost the others', async () => {
    const picked = [
      { name: 'Bad.pdf', location: await onDisk(Buffer.from('nothing')) },
      { name: 'Good.PDF', location: await onDisk(whole()) },
    ];
    const { sources, refused } = await openPicked(picked, { toChange: true });
    expect(refused).toMatchObject([{ name: 'Bad.pdf', error: { code: 'unreadable' } }]);
    expect(sources).toMatchObject([{ name: 'Good', pageCount: 3 }]);
    expect(await textOf(sources[0].location, 3)).toBe('A page 3');
  });
});
