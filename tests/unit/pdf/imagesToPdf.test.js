import { truncate } from 'node:fs/promises';
import { PDFDocument } from 'pdf-lib';
import { imagesToPdf } from '../../../services/pdf/imagesToPdf';
import { name } from '../../support/pdfEditing';
import { colorsOf, onDisk, pictureOf, textOf } from '../../support/pdfFiles';
import * as samples from '../../support/samplePdfs';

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
