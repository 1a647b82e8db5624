import { truncate } from 'node:fs/promises';
import fc from 'fast-check';
import { PDFDocument, PDFName, PDFRawStream, PDFString, decodePDFRawStream, rgb } from 'pdf-lib';
import { readBytes } from '../../../services/files/files';
import { imagesToPdf } from '../../../services/pdf/imagesToPdf';
import { addImage, merge, pageCount, split } from '../../../services/pdf/pdfEngine';
import { openPicked } from '../../../services/pdf/pickedPdfs';
import { loadDocument } from '../../../services/pdf/reading/pdfJs';
import { parseRanges } from '../../../utils/pdf/parseRanges';
import { pathNode, rectPath } from '../../../utils/scene/nodes';
import { colorsOf, onDisk, pictureOf, textOf } from '../../support/pdfFiles';
import * as samples from '../../support/samplePdfs';

const name = PDFName.of;
const BOX = {
  width: 10,
  height: 10,
  nodes: [pathNode(rectPath(0, 0, 10, 10), { fill: '#FF0000' })],
};
const CORNER = { x: 0.8, y: 0.8, width: 0.2, height: 0.2 };

const splitBy = async (bytes, typed) => split(await onDisk(bytes), parseRanges(typed, 99).ranges);
const mergeOf = async (...files) => merge(await Promise.all(files.map((file) => onDisk(file))));

async function objectsIn(bytes) {
  const { context } = await PDFDocument.load(bytes);
  return context.enumerateIndirectObjects().map(([, object]) => object);
}

const imagesIn = async (bytes) =>
  (await objectsIn(bytes)).filter(
    (object) => object.dict?.get?.(name('Subtype')) === name('Image'),
  );

/** Every object of a file, reachable or not, with its streams unpacked. */
async function everythingIn(bytes) {
  const unpacked = (stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
  const written = (object) =>
    object instanceof PDFRawStream ? object.dict + unpacked(object) : `${object}`;
  return (await objectsIn(bytes)).map(written).join('\n');
}

/** As pdf-lib writes text in a content stream. */
const drawn = (text) => Buffer.from(text).toString('hex').toUpperCase();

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

test('a stamp marks one page of a new file, even where pages share their contents', async () => {
  const source = await samples.labelledPdf('A', 2, ({ context }, [first, second]) => {
    const shared = context.register(first.node.Contents());
    [first, second].forEach(({ node }) => node.set(name('Contents'), shared));
  });
  const path = await onDisk(source);
  const stamped = await onDisk((await addImage(path, 2, CORNER, BOX)).bytes);
  const cornerOf = async (page) =>
    (await colorsOf(await pictureOf(stamped, page, { size: { width: 100 } }))).at(90, 135);
  expect([await cornerOf(1), await cornerOf(2)]).toEqual([
    [255, 255, 255],
    [255, 0, 0],
  ]);
  expect(await readBytes(path)).toEqual(source);
});

test.each([
  ['saves that it never restores', '0.5 0 0 0.5 0 0 cm q 0 0 9 9 re W n q'],
  ['restores that it never saved', 'Q Q 0.5 0 0 0.5 0 0 cm'],
  ['operators in a text', '0.5 0 0 0.5 0 0 cm q BT (a \\) (b) Q Q) Tj ET /Q MP % Q\n'],
  ['operators in a picture', '0.5 0 0 0.5 0 0 cm q BI /W 3 /H 1 /BPC 8 /CS /G ID Q ( EI'],
])('a stamp is in its place on a page with %s', async (_, content) => {
  const { bytes } = await addImage(await onDisk(samples.drawnPdf([content])), 1, CORNER, BOX);
  const { at } = await colorsOf(await pictureOf(await onDisk(bytes), 1, { size: { width: 100 } }));
  expect([at(78, 78), at(82, 82), at(98, 98)].map(String)).toEqual([
    '255,255,255',
    '255,0,0',
    '255,0,0',
  ]);
});

test('a stamp over a digital signature leaves its look', async () => {
  const source = samples.labelledPdf('A', 1, samples.addDigitalSignature);
  const { bytes } = await addImage(
    await onDisk(source),
    1,
    { ...CORNER, x: 0, y: 0.87, height: 0.13 },
    BOX,
  );
  expect(`${(await PDFDocument.load(bytes)).getPage(0).node.Annots().lookup(0)}`).toContain('/AP');
});

test('a stamp shows over form fields, and leaves those apart from it as they look', async () => {
  const source = samples.labelledPdf('A', 1, (doc, [page]) => {
    const box = (y) => ({ x: 300, y, width: 100, height: 40, backgroundColor: rgb(0, 0, 1) });
    const [empty, filled, apart] = ['a', 'b', 'c'].map((key) => doc.getForm().createTextField(key));
    filled.setText('.');
    [empty, filled, apart].forEach((field, index) =>
      field.addToPage(page, box(30 + 40 * index ** 2)),
    );
  });
  const stamped = await onDisk((await addImage(await onDisk(source), 1, CORNER, BOX)).bytes);
  const { at } = await colorsOf(await pictureOf(stamped, 1, { size: { width: 400 } }));
  expect([550, 510, 390].map((y) => at(380, y).join())).toEqual(['255,0,0', '255,0,0', '0,0,255']);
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

describe('images to PDF', () => {
  const photo = async (width, height) => ({
    uri: await onDisk(samples.flatJpeg(width, height), 'jpg'),
    width,
    height,
  });

  test('a 3000 × 4000 photo fills the width of an A4 page, unstretched', async () => {
    const bytes = await imagesToPdf([await photo(3000, 4000), await photo(40, 30)], {
      pageSize: 'a4',
    });
    const sizes = (await PDFDocument.load(bytes)).getPages().map((page) => page.getSize());
    expect(sizes).toEqual([
      { width: 595, height: 842 },
      { width: 842, height: 595 },
    ]);
    const { at } = await colorsOf(
      await pictureOf(await onDisk(bytes), 1, { size: { width: 595 } }),
    );
    const edges = [at(1, 22), at(1, 27), at(593, 815), at(593, 820)];
    expect(edges.map(([red]) => red)).toEqual([255, 128, 128, 255]);
  });

  test('70 photos make 70 pages in order', async () => {
    const widths = Array.from({ length: 70 }, (_, index) => index + 10);
    const bytes = await imagesToPdf(await Promise.all(widths.map((width) => photo(width, 100))), {
      pageSize: 'letter',
    });
    const pages = (await PDFDocument.load(bytes)).getPages();
    const widthOn = ({ node }) => {
      const pictures = node.Resources().lookup(name('XObject'));
      return pictures.lookup(pictures.keys()[0]).dict.get(name('Width')).asNumber();
    };
    expect(pages.map(widthOn)).toEqual(widths);
    expect(pages[69].getSize()).toEqual({ width: 612, height: 792 });
  });

  test('pictures that would make a PDF past the limit are refused', async () => {
    const image = await photo(40, 30);
    await truncate(image.uri, 110e6);
    await expect(imagesToPdf([image, image])).rejects.toThrow(
      'Together these images are 220 MB. The limit is 200 MB.',
    );
  });

  test('recognised words can be found where they lie, and draw nothing', async () => {
    const box = (x, width) => [
      [x, 40],
      [x + width, 40],
      [x + width, 60],
      [x, 60],
    ];
    const words = [
      { text: 'Łódź', box: box(30, 90) },
      { text: '(€5\\)', box: box(180, 90) },
    ];
    const blocks = [{ lines: [{ box: box(30, 240), words }] }];
    const image = await photo(300, 400);
    const [searchable, plain] = [
      await onDisk(imagesToPdf([{ ...image, blocks }])),
      await onDisk(imagesToPdf([image])),
    ];
    expect(await textOf(searchable, 1)).toBe('Łódź (€5\\)');
    expect(await textOf(searchable, 1, { x: 0.5, y: 0.1, width: 0.5, height: 0.1 })).toBe('(€5\\)');
    const size = { width: 200 };
    expect(await pictureOf(searchable, 1, { size })).toEqual(await pictureOf(plain, 1, { size }));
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
