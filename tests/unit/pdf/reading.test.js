import { readFileSync } from 'node:fs';
import { PDFHexString, PDFString } from 'pdf-lib';
import sharp from 'sharp';
import { readBytes, readText } from '../../../services/files/files';
import { pdfToImages } from '../../../services/pdf/pagePictures';
import { withPdf } from '../../../services/pdf/pdfEngine';
import { extractText, readPages } from '../../../services/pdf/readPages';
import { loadSkia } from '../../../services/pixels/skia';
import { hex4, toUnicodeMap } from '../../../utils/pdf/toUnicodeMap';
import { plainText } from '../../../utils/text/plainText';
import { colorsOf, onDisk, pictureOf, textOf } from '../../support/pdfFiles';
import * as samples from '../../support/samplePdfs';

const inkIn = async (picture) =>
  (await colorsOf(picture)).data.filter((value) => value < 128).length / 3;

test('text and pictures need none of the globals that Hermes lacks', async () => {
  const path = await onDisk(samples.filledForm('Zoë'));
  await loadSkia();
  const lacking = [
    'WebAssembly',
    'structuredClone',
    'DecompressionStream',
    'FinalizationRegistry',
    'Iterator',
    'Blob',
    'crypto',
    'Intl',
  ];
  const before = lacking.map((key) => [key, Object.getOwnPropertyDescriptor(globalThis, key)]);
  lacking.forEach((key) => delete globalThis[key]);
  try {
    expect(typeof WebAssembly).toBe('undefined');
    expect(await textOf(path, 1)).toContain('Zoë');
    expect(await inkIn(await pictureOf(path, 1, { size: { width: 400 } }))).toBeGreaterThan(500);
  } finally {
    before.forEach(([key, was]) => was && Object.defineProperty(globalThis, key, was));
  }
});

describe('text', () => {
  test('a filled value follows its label', async () => {
    const path = await onDisk(samples.filledForm('Ada Lovelace'));
    expect(await textOf(path, 1)).toBe('Form page 1\n\nYour name: Ada Lovelace\n\nThank you');
  });

  test('a value never breaks a word, and a tick comes before its label', async () => {
    const source = samples.labelledPdf('Form', 1, (doc, [page]) => {
      page.drawText('N', { x: 20, y: 400, size: 14 });
      page.drawText('AME', { x: 30, y: 400, size: 10 });
      page.drawText('Agreed', { x: 45, y: 300, size: 12 });
      const [field, box] = [
        doc.getForm().createTextField('name'),
        doc.getForm().createCheckBox('ok'),
      ];
      field.setText('Ada');
      field.addToPage(page, { x: 20, y: 376, width: 100, height: 16 });
      box.addToPage(page, { x: 20, y: 297, width: 16, height: 16 });
      box.check();
    });
    expect((await textOf(await onDisk(source), 1)).split(/\n+/)).toEqual([
      'Form page 1',
      'NAME',
      'Ada',
      '☑ Agreed',
    ]);
  });

  test('ticked boxes, choices and UTF-16 values are read, and passwords are not', async () => {
    const source = samples.labelledPdf('Form', 1, (doc, [page]) => {
      const form = doc.getForm();
      const at = (y) => ({ x: 20, y, width: 100, height: 16 });
      [true, false].forEach((isTicked, index) => {
        const box = form.createCheckBox(`box${index}`);
        box.addToPage(page, at(400 - 40 * index));
        if (isTicked) box.check();
      });
      const list = form.createDropdown('size');
      list.addOptions(['Small', 'Large']);
      list.select('Large');
      list.addToPage(page, at(300));
      const [city, secret] = ['city', 'secret'].map((title) => form.createTextField(title));
      secret.setText('hunter2');
      secret.enablePassword();
      secret.addToPage(page, at(260));
      city.addToPage(page, at(220));
      city.acroField.setValue(PDFHexString.fromText('Чай 茶'));
    });
    expect((await textOf(await onDisk(source), 1)).split(/\n+/)).toEqual([
      'Form page 1',
      '☑',
      'Large',
      'Чай 茶',
    ]);
  });

  test.each([
    [1, { x: 0, y: 0, width: 1, height: 0.3 }],
    [2, { x: 0.7, y: 0, width: 0.3, height: 1 }],
    [3, { x: 0, y: 0.7, width: 1, height: 0.3 }],
    [4, { x: 0, y: 0, width: 0.3, height: 1 }],
  ])('a region of turned and cropped page %i is taken as it is viewed', async (page, region) => {
    const path = await onDisk(samples.turnedPdf());
    expect(await textOf(path, page, region)).toBe(`Turned page ${page}`);
    expect(await textOf(path, page, { x: 0.35, y: 0.35, width: 0.3, height: 0.3 })).toBe('');
  });

  test('a region can take part of a line', async () => {
    const path = await onDisk(samples.labelledPdf('Invoice', 1));
    expect(await textOf(path, 1, { x: 0.37, y: 0.1, width: 0.5, height: 0.2 })).toBe('page 1');
  });

  test('text too long to edit becomes a file that holds all of it', async () => {
    const lines = Array(500).fill('word '.repeat(50).trim()).join('\n');
    const source = samples.labelledPdf('Long', 2, (_doc, pages) =>
      pages.forEach((page) => page.drawText(lines, { x: 5, y: 460, size: 0.8, lineHeight: 0.9 })),
    );
    const book = { name: 'Book', location: await onDisk(source) };
    expect((await extractText(book, [1])).pages).toHaveLength(1);
    const { file } = await extractText(book, [1, 2]);
    expect(file.name).toBe('Book.txt');
    expect(await readText(file.location)).toBe(
      `Long page 1\n\n${lines}\n\nLong page 2\n\n${lines}`.replaceAll('\n\nword', '\nword'),
    );
  });

  test('only a page without a text layer is recognised, whole or in a region', async () => {
    const path = await onDisk(samples.halfScannedPdf(['Scanned letter', 'Second line']));
    const [typed, scanned] = await readPages(path, [1, 2]);
    expect(typed).toEqual({ pageNumber: 1, text: 'Typed page 1' });
    expect(plainText(scanned.blocks)).toMatch(/^Scanned letter\s+Second line$/);
    const [part] = await readPages(path, [2], { x: 0, y: 0.125, width: 1, height: 0.1 });
    expect(plainText(part.blocks)).toBe('Second line');
  });
});

describe('fonts that are not embedded', () => {
  function composite(BaseFont, Subtype, ordering, Encoding) {
    const CIDSystemInfo = {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of(ordering),
      Supplement: 0,
    };
    const glyphs = {
      Type: 'Font',
      Subtype,
      BaseFont,
      CIDSystemInfo,
      FontDescriptor: { FontName: BaseFont, Flags: 32 },
    };
    return { Subtype: 'Type0', BaseFont, Encoding, DescendantFonts: [glyphs] };
  }

  const pageIn = (font, shown) =>
    onDisk(
      samples.drawnPdf([`BT /F 40 Tf 20 80 Td ${shown} Tj ET`], () => ({
        Font: { F: { Type: 'Font', ...font } },
      })),
    );

  test('no bundled stand-in is under the GPL', () => {
    const pack = readFileSync(require.resolve('../../../generated/pdf/data.bin'), 'latin1');
    const strings = pack.replaceAll('\0', '');
    expect(strings.includes('The Arimo Project Authors')).toBe(true);
    expect(strings.includes('Red Hat')).toBe(false);
  });

  test.each([
    'Helvetica',
    'Arial-BoldItalicMT',
    'Times-Roman',
    'Courier',
    'Symbol',
    'UnknownGrotesk-Bold',
  ])('%s is drawn', async (BaseFont) => {
    const path = await pageIn({ Subtype: 'Type1', BaseFont }, '(Hello)');
    expect(await inkIn(await pictureOf(path, 1, { size: { width: 200 } }))).toBeGreaterThan(250);
  });

  test('composite Arial is drawn by its characters, not by its glyph numbers', async () => {
    const pictureWith = async (code, text) => {
      const source = samples.drawnPdf(
        [`BT /F 40 Tf 20 80 Td <${hex4(code)}> Tj ET`],
        ({ context }) => {
          const ToUnicode = context.register(
            context.stream(toUnicodeMap([...Array(code - 1), text])),
          );
          return {
            Font: {
              F: {
                Type: 'Font',
                ...composite('Arial', 'CIDFontType2', 'Identity', 'Identity-H'),
                ToUnicode,
              },
            },
          };
        },
      );
      return pictureOf(await onDisk(source), 1, { size: { width: 200 } });
    };
    const letter = await pictureWith(575, 'Ж');
    expect(await inkIn(letter)).toBeGreaterThan(100);
    expect(await pictureWith(40, 'Ж')).toEqual(letter);
    expect(await pictureWith(575, 'Ю')).not.toEqual(letter);
  });

  test('Shift-JIS text is read through the bundled character maps', async () => {
    const font = composite('Ryumin-Light', 'CIDFontType0', 'Japan1', '90ms-RKSJ-H');
    expect(await textOf(await pageIn(font, '<93FA967B>'), 1)).toBe('日本');
  });
});

describe('pictures of pages', () => {
  test('they are 200 dpi files that sort in page order', async () => {
    const location = await onDisk(samples.labelledPdf('A', 12));
    const images = await pdfToImages({ name: 'Q1/Q2', location }, [2, 11], 'jpeg');
    expect(images.map((image) => image.name)).toEqual(['Q1 Q2 page 02.jpg', 'Q1 Q2 page 11.jpg']);
    const facts = await sharp(await readBytes(images[0].location)).metadata();
    expect(facts).toMatchObject({ format: 'jpeg', width: 1111, height: 1667 });
  });

  test('a filled rectangle of no width or height is the thinnest line, in its colour', async () => {
    const path = await onDisk(samples.drawnPdf(['1 0 0 rg 50.5 20 0 160 re 20 99.5 160 0 re f']));
    const { at } = await colorsOf(await pictureOf(path, 1, { size: { width: 200 } }));
    const greens = [at(50, 40), at(150, 100), at(52, 40), at(150, 102)].map(([, green]) => green);
    expect(greens.map((green) => green < 20)).toEqual([true, true, false, false]);
    expect(at(50, 40)[0]).toBe(255);
  });

  test('a poster is held to 4096 px', async () => {
    const path = await onDisk(
      samples.labelledPdf('A', 1, (_doc, [page]) => page.setSize(14400, 1440)),
    );
    const picture = await pictureOf(path, 1, { size: { dotsPerInch: 200 } });
    expect(await sharp(picture).metadata()).toMatchObject({ width: 4096, height: 410 });
  });

  test('a cancelled page leaves the file usable', async () => {
    await withPdf(await onDisk(samples.labelledPdf('A', 1)), async (reader) => {
      const options = { size: { width: 400 } };
      await expect(
        reader.render(1, options, { signal: AbortSignal.abort() }),
      ).rejects.toMatchObject({ code: 'cancelled' });
      expect(await inkIn((await reader.render(1, options)).bytes)).toBeGreaterThan(100);
    });
  });
});
