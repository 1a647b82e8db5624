import { PDFDocument, rgb } from 'pdf-lib';
import { readBytes } from '../../../services/files/files';
import { addImage } from '../../../services/pdf/pdfEngine';
import { BOX, CORNER, name } from '../../support/pdfEditing';
import { colorsOf, onDisk, pictureOf } from '../../support/pdfFiles';
import * as samples from '../../support/samplePdfs';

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
