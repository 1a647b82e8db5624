import fc from 'fast-check';
import { PDFDocument, PDFString } from 'pdf-lib';
import { addImage, merge, split } from '../../../services/pdf/pdfEngine';
import { loadDocument } from '../../../services/pdf/reading/pdfJs';
import {
  BOX,
  CORNER,
  drawn,
  everythingIn,
  imagesIn,
  mergeOf,
  name,
  splitBy,
} from '../../support/pdfEditing';
import { onDisk } from '../../support/pdfFiles';
import * as samples from '../../support/samplePdfs';

describe('merging', () => {
  test('two copies of one form keep their own values', async () => {
    const { bytes } = await mergeOf(samples.filledForm('Ada'), samples.filledForm('Grace'));
    const fields = (await PDFDocument.load(bytes)).getForm().getFields();
    expect(Object.fromEntries(fields.map((field) => [field.getName(), field.getText()]))).toEqual({
      'person.name': 'Ada',
      'person.salary': '1000',
      'person_2.name': 'Grace',
      'person_2.salary': '1000',
    });
  });

  test('links stay within the file they came from, and notes are kept', async () => {
    const { bytes } = await mergeOf(samples.linkedPdf('A'), samples.linkedPdf('B'));
    const pages = (await PDFDocument.load(bytes)).getPages();
    const [named, direct] = [0, 1].map((index) => pages[3].node.Annots().lookup(index));
    expect(named.lookup(name('A')).lookup(name('D')).get(0)).toBe(pages[4].ref);
    expect(direct.lookup(name('Dest')).get(0)).toBe(pages[5].ref);
    expect(`${pages[5].node.Annots().lookup(0)}`).toContain('Private note');
  });

  test('a cancel stops it', async () => {
    const path = await onDisk(samples.labelledPdf('A', 3));
    const controller = new AbortController();
    const task = {
      signal: controller.signal,
      onProgress: (share) => share > 0.3 && controller.abort(),
    };
    await expect(merge([path, path], task)).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('splitting', () => {
  test('each file holds its pages, and the text of no other', async () => {
    const source = await samples.labelledPdf('A', 6);
    const page = fc.integer({ min: 1, max: 6 });
    await fc.assert(
      fc.asyncProperty(page, page, async (a, b) => {
        const [first, last] = [Math.min(a, b), Math.max(a, b)];
        const [part] = await splitBy(source, `${first}-${last}`);
        const everything = await everythingIn(part.bytes);
        const found = [1, 2, 3, 4, 5, 6].filter((n) => everything.includes(drawn(`A page ${n}`)));
        expect(found).toEqual(Array.from({ length: part.pageCount }, (_, index) => first + index));
        expect(part.pageCount).toBe(last - first + 1);
      }),
      { numRuns: 20 },
    );
  });

  test('a link to a page left out brings nothing of that page', async () => {
    const [{ bytes }] = await splitBy(samples.linkedPdf('A'), '1-2');
    const everything = await everythingIn(bytes);
    expect(everything).toContain(drawn('A page 2'));
    expect(everything).not.toContain(drawn('A page 3'));
    expect(everything).not.toContain('Private note');
    expect(everything).toContain('/Dest [ null /Fit ]');
  });

  test('neither a bookmark to a page left out nor an attachment is inside', async () => {
    const [{ bytes }] = await splitBy(samples.bookmarkedPdf('A'), '2-3');
    const everything = await everythingIn(bytes);
    expect(everything).toContain('Seller');
    expect(everything).not.toMatch(/parties|annexes|Secret|terms/i);
  });

  test('a form keeps the values on its pages, and none from the others', async () => {
    const [{ bytes }] = await splitBy(samples.filledForm('Ada', '987654'), '1');
    const fields = (await PDFDocument.load(bytes)).getForm().getFields();
    expect(fields.map((field) => field.getText())).toEqual(['Ada']);
    expect(await everythingIn(bytes)).not.toContain(drawn('987654'));
  });

  test.each([
    ['directly', (n) => `/Photo${n} Do`],
    ['through a form that shares the list', (n) => `/Sharing${n} Do`],
    ['through a form with no list of its own', (n) => `/Borrowing${n} Do`],
  ])(
    'of five photo pages that share resources and draw %s, page 2 keeps one image',
    async (_, draw) => {
      const numbers = [1, 2, 3, 4, 5];
      const source = samples.drawnPdf(numbers.map(draw), async (doc) => {
        const XObject = doc.context.obj({});
        for (const n of numbers) {
          const form = (Resources) =>
            doc.context.register(
              doc.context.stream(`/Photo${n} Do`, {
                Subtype: 'Form',
                BBox: [0, 0, 1, 1],
                Resources,
              }),
            );
          XObject.set(
            name(`Photo${n}`),
            await samples.embedJpeg(doc, await samples.flatJpeg(10 * n, 8)),
          );
          XObject.set(name(`Sharing${n}`), form({ XObject }));
          XObject.set(name(`Borrowing${n}`), form(undefined));
        }
        return { XObject };
      });
      const [{ bytes }] = await splitBy(source, '2');
      const widths = (await imagesIn(bytes)).map(({ dict }) => dict.get(name('Width')).asNumber());
      expect(widths).toEqual([20]);
    },
  );
});

describe('what a new file loses', () => {
  const xfa =
    (NeedsRendering) =>
    ({ context, catalog }) => {
      catalog.set(
        name('AcroForm'),
        context.obj({ XFA: context.register(context.stream('<xdp/>')) }),
      );
      catalog.set(name('NeedsRendering'), context.obj(NeedsRendering));
    };

  const inCatalog =
    (key, value) =>
    ({ context, catalog }) =>
      catalog.set(name(key), context.obj(value));
  const SCRIPTS = { JavaScript: { Names: [PDFString.of('total'), { S: 'JavaScript' }] } };

  test.each([
    ['a plain file', undefined, [], []],
    ['a tagged file', inCatalog('StructTreeRoot', { Type: 'StructTreeRoot' }), ['tags'], []],
    ['a file with scripts', inCatalog('Names', SCRIPTS), ['scripts'], []],
    ['a signed file', samples.addDigitalSignature, ['signature'], ['signature']],
    ['an XFA form on fixed pages', xfa(false), ['xfaRules'], []],
    ['an XFA form that draws its own pages', xfa(true), ['xfaPages'], ['xfaPages']],
  ])('of %s is reported', async (_, change, byCopying, byStamping) => {
    const path = await onDisk(samples.labelledPdf('A', 2, change));
    expect((await merge([path, path])).losses).toEqual(byCopying);
    expect((await split(path, [{ first: 1, last: 1 }]))[0].losses).toEqual(byCopying);
    const stamped = await addImage(path, 1, CORNER, BOX);
    expect(stamped.losses).toEqual(byStamping);
    const { catalog } = await PDFDocument.load(stamped.bytes);
    expect(`${catalog}`).not.toMatch(/Perms|SigFlags|NeedsRendering true/);
    expect(await everythingIn(stamped.bytes)).not.toContain('/V ');
  });
});

describe('page labels', () => {
  const book = () =>
    samples.labelledPdf('A', 5, ({ context, catalog }) => {
      const annex = context.register(context.obj({ S: 'D', P: PDFString.of('A-'), St: 7 }));
      const Kids = [
        { Nums: [0, { P: PDFString.of('Cover') }, 1, { S: 'r' }] },
        { Nums: [3, annex] },
      ];
      catalog.set(name('PageLabels'), context.obj({ Kids }));
    });

  async function labelsOf({ bytes }) {
    const loading = loadDocument(bytes);
    const labels = await (await loading.promise).getPageLabels();
    await loading.destroy();
    return labels?.join(' ');
  }

  test('are merged, and pages without one are numbered by their place', async () => {
    const plain = () => samples.labelledPdf('B', 2);
    expect(await labelsOf(await mergeOf(plain(), book(), plain()))).toBe(
      '1 2 Cover i ii A-7 A-8 8 9',
    );
    expect(await labelsOf(await mergeOf(plain(), plain()))).toBeUndefined();
  });

  test('go with their pages in a split, and no other does', async () => {
    const parts = await splitBy(book(), '3-4,5');
    expect(await Promise.all(parts.map(labelsOf))).toEqual(['ii A-7', 'A-8']);
    expect(await everythingIn(parts[0].bytes)).not.toContain('Cover');
  });
});
