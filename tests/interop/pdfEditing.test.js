import { PDFDocument, PDFName, rgb } from 'pdf-lib';
import { newPdf } from '../../services/export/sceneToPdf';
import { shapeLine } from '../../services/fonts/shapeLine';
import { drawRun } from '../../services/pdf/embedFont';
import { addImage, merge, pageCount, split } from '../../services/pdf/pdfEngine';
import { codeScene } from '../../utils/codes/codeScene';
import { pathNode, rectPath } from '../../utils/scene/nodes';
import { colorsOf, onDisk, pictureOf, textOf } from '../support/pdfFiles';
import * as programs from '../support/pdfPrograms';
import * as samples from '../support/samplePdfs';

const BOTTOM_RIGHT = { x: 0.6, y: 0.6, width: 0.4, height: 0.4 };

async function checked({ bytes }) {
  const path = await onDisk(bytes);
  programs.qpdfCheck(path);
  return path;
}

const look = (path, page) => programs.popplerPicture(path, page, 72).toString('base64');

test('merged and split pages look exactly as they did, with forms, notes and hidden layers', async () => {
  const files = [
    samples.filledForm('Ada'),
    samples.layeredPdf(),
    samples.filledForm('Grace'),
    samples.linkedPdf('L'),
    samples.turnedPdf(),
  ];
  const paths = await Promise.all(files.map((file) => onDisk(file)));
  const before = paths.flatMap((path) =>
    programs.popplerText(path).map((_, index) => look(path, index + 1)),
  );
  const merged = await checked(await merge(paths));
  expect(before.map((_, index) => look(merged, index + 1))).toEqual(before);

  const parts = await split(
    merged,
    before.map((_, index) => ({ first: index + 1, last: index + 1 })),
  );
  const after = [];
  for (const part of parts) after.push(look(await checked(part), 1));
  expect(after).toEqual(before);
});

describe('bookmarks and attachments', () => {
  const contract = (label) => onDisk(samples.bookmarkedPdf(label));

  test('a merge keeps those of every file', async () => {
    const merged = await merge([await contract('A'), await contract('B')]);
    const path = await checked(merged);
    const outline = (label, first) => [
      `${label} parties ${first}`,
      `  Seller ${first + 1}`,
      `    Pay ${first + 2}`,
      'Closed annexes - +',
      `  Secret prices ${first + 3}`,
    ];
    expect(programs.qpdfBookmarks(path)).toEqual([...outline('A', 1), ...outline('B', 5)]);
    expect(programs.qpdfAttachments(path)).toEqual(['Terms of A', 'Terms of B']);
    expect(merged.losses).toEqual([]);
  });

  test.each([
    [1, 2, ['A parties 1', '  Seller 2']],
    [2, 3, ['Seller 1', '  Pay 2']],
    [3, 4, ['Pay 1', 'Closed annexes - +', '  Secret prices 2']],
  ])('pages %i-%i keep the bookmarks to them, and no attachment', async (first, last, outline) => {
    const [part] = await split(await contract('A'), [{ first, last }]);
    const path = await checked(part);
    expect(programs.qpdfBookmarks(path)).toEqual(outline);
    expect(programs.qpdfAttachments(path)).toEqual([]);
    expect(part.losses).toEqual(['attachments']);
  });
});

describe.each([1, 2, 3, 4])('turned and cropped page %i', (page) => {
  const stamped = async (scene) =>
    checked(await addImage(await onDisk(samples.turnedPdf()), page, BOTTOM_RIGHT, scene));

  test('a code stamped on it scans, and is no picture', async () => {
    const path = await stamped(await codeScene({ format: 'qr', payload: 'https://example.com/a' }));
    expect(programs.zbarText(programs.popplerPicture(path, page))).toBe('https://example.com/a');
    expect(programs.popplerImages(path)).toEqual([]);
  });

  test('a stamp is upright, at the bottom right as viewed', async () => {
    const [width, height] = page % 2 === 1 ? [320, 450] : [450, 320];
    const nodes = [
      pathNode(rectPath(0, 0, width, height), { fill: '#0000FF' }),
      pathNode(rectPath(0, 0, width / 2, height / 2), { fill: '#FF0000' }),
    ];
    const picture = await colorsOf(
      programs.popplerPicture(await stamped({ width, height, nodes }), page, 72),
    );
    const at = (x, y) => picture.at(Math.round(x * width), Math.round(y * height)).join();
    expect([
      at(0.58, 0.58),
      at(0.62, 0.62),
      at(0.98, 0.62),
      at(0.62, 0.98),
      at(0.98, 0.98),
    ]).toEqual(['255,255,255', '255,0,0', '0,0,255', '0,0,255', '0,0,255']);
  });
});

describe('a stamp over an annotation', () => {
  const [RED, GREEN, BLUE] = ['255,0,0', '0,255,0', '0,0,255'];
  const PLACE = { x: 0.5, y: 0.5, width: 0.3, height: 0.2 };

  /** Its right half is clear. */
  const halfFilled = (fill) => ({
    width: 10,
    height: 10,
    nodes: [pathNode(rectPath(0, 0, 5, 10), { fill })],
  });

  function addField(doc, [page]) {
    const field = doc.getForm().createTextField('name');
    field.setText('Ada');
    field.addToPage(page, {
      x: 100,
      y: 200,
      width: 280,
      height: 60,
      backgroundColor: rgb(0, 0, 1),
    });
    field.setFontSize(10);
  }

  function addRedrawnField(doc, pages) {
    addField(doc, pages);
    doc.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), doc.context.obj(true));
  }

  function addBox({ context }, [page]) {
    const box = {
      Type: 'Annot',
      Subtype: 'Square',
      Rect: [100, 200, 380, 260],
      IC: [0, 0, 1],
      F: 4,
    };
    page.node.addAnnot(context.register(context.obj(box)));
  }

  /** The colours under each half of the stamp: in poppler, in print and in the app. */
  async function colorsIn(path) {
    const pictures = [
      programs.popplerPicture(path, 1, 72),
      programs.popplerPrint(path, 1),
      await pictureOf(path, 1, { size: { width: 400 } }),
    ];
    const colors = await Promise.all(pictures.map(colorsOf));
    return colors.map(({ at }) => [at(230, 380).join(), at(290, 380).join()]);
  }

  describe.each([
    ['a filled field', addField],
    ['a field that viewers draw anew', addRedrawnField],
    ['a coloured box', addBox],
  ])('%s', (_, change) => {
    let stamped;
    beforeAll(async () => {
      const path = await onDisk(samples.labelledPdf('A', 2, change));
      stamped = await checked(await addImage(path, 1, PLACE, halfFilled('#FF0000')));
    });

    test('is under it, after a split too', async () => {
      const part = await checked((await split(stamped, [{ first: 1, last: 1 }]))[0]);
      for (const path of [stamped, part]) {
        expect(await colorsIn(path)).toEqual(Array(3).fill([RED, BLUE]));
      }
    });

    test('and the first stamp are under a second', async () => {
      const again = await checked(await addImage(stamped, 1, PLACE, halfFilled('#00FF00')));
      expect(await colorsIn(again)).toEqual(Array(3).fill([GREEN, BLUE]));
    });
  });

  test('leaves a field its value, and adds nothing where it touches none', async () => {
    const path = await onDisk(samples.labelledPdf('A', 1, addField));
    const over = await addImage(path, 1, PLACE, halfFilled('#FF0000'));
    expect((await PDFDocument.load(over.bytes)).getForm().getTextField('name').getText()).toBe(
      'Ada',
    );
    expect(await textOf(await onDisk(over.bytes), 1)).toBe(await textOf(path, 1));
    const apart = await addImage(path, 1, { ...PLACE, y: 0 }, halfFilled('#FF0000'));
    expect((await PDFDocument.load(apart.bytes)).getPage(0).node.Annots().size()).toBe(1);
  });
});

describe('protected files', () => {
  const encrypted = async (password) =>
    onDisk(programs.qpdfEncrypted(await onDisk(samples.labelledPdf('Locked', 1)), password));
  const changes = (path) => [
    () => pageCount(path, { toChange: true }),
    () => merge([path, path]),
    () => split(path, [{ first: 1, last: 1 }]),
    () => addImage(path, 1, BOTTOM_RIGHT, { width: 1, height: 1, nodes: [] }),
  ];
  const refusal = (words) => ({ code: 'protected', message: expect.stringContaining(words) });

  // pdf-lib warns of each encrypted object that it cannot parse.
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  test('one that needs a password is refused everywhere', async () => {
    const path = await encrypted('secret');
    for (const call of [() => pageCount(path), () => textOf(path, 1), ...changes(path)]) {
      await expect(call()).rejects.toMatchObject(refusal('password'));
    }
  });

  test('one that is locked against changes is read, but not changed', async () => {
    const path = await encrypted('');
    expect(await textOf(path, 1)).toBe('Locked page 1');
    expect(await colorsOf(await pictureOf(path, 1, { size: { width: 100 } }))).toMatchObject({
      height: 150,
    });
    for (const call of changes(path)) {
      await expect(call()).rejects.toMatchObject(refusal('locked against changes'));
    }
  });
});

test('text in an embedded font is drawn and copied as it was typed', async () => {
  const typed = 'Łódź Чай office (₹5) किताब';
  const doc = await newPdf();
  const page = doc.addPage([400, 100]);
  for (const run of (await shapeLine(typed)).runs) {
    drawRun(page, run, { x: 10 + run.x * 20, y: 40, size: 20, color: '#000000' });
  }
  const bytes = await doc.save();
  const path = await checked({ bytes });
  expect(programs.popplerText(path)).toEqual([typed]);
  expect((await colorsOf(programs.popplerPicture(path, 1))).data.includes(0)).toBe(true);
  expect(bytes.length).toBeLessThan(15_000);
});
