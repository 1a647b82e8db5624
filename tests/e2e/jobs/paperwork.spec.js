import sharp from 'sharp';
import * as programs from '../../support/pdfPrograms';
import * as samples from '../../support/samplePdfs';
import { expect, test } from '../support/app';
import { drag, inkBox, isBlue, pdf, savedPdf, scribble } from '../support/pdfTools';

const LINK = 'https://example.com/contracts/41';

const contract = () =>
  samples.labelledPdf('Contract', 3, (doc, pages) => {
    samples.addDigitalSignature(doc, pages);
    samples.addBookmarks(doc, [
      ['Parties', pages[0]],
      ['Signatures', pages[2]],
    ]);
  });

test('an office worker signs, stamps, merges, splits and quotes a contract', async ({
  app,
  page,
}) => {
  await app.open('/qr-editor');
  await app.field('Web address').fill(LINK);
  await app.tap('Save');
  await expect(app.text('Saved to the Library')).toBeVisible();

  await test.step('signs its last page, and is told of the digital signature', async () => {
    await app.open('/pdf');
    await app.tap('Sign');
    await app.pick('Choose a PDF', await pdf('Contract.pdf', contract()));
    await app.tap('Draw a signature');
    await app.option('Blue').click();
    await scribble(page);
    await app.tap('Save');
    await app.tap('Next page');
    await app.tap('Next page');
    await app.tap('Position');
    await app.tap('Bottom left');
    await app.tap('Save PDF');
    await expect(app.text(/digital signature is gone/)).toBeVisible();
    await expect(app.button('Page 3 of 3')).toBeVisible();
  });

  await test.step('stamps the code on its first page', async () => {
    await app.tap('Add QR');
    await app.tap('Choose a code');
    await app.text(/example\.com\/contracts/).click();
    await app.tap('Position');
    await app.tap('Bottom right');
    await app.tap('Save PDF');
    await expect(app.text('Contract signed with code')).toBeVisible();
  });

  await test.step('merges it with the annex', async () => {
    await app.tap('Merge');
    await app.pick('Add files', await pdf('Annex.pdf', samples.bookmarkedPdf('Annex')));
    await app.tap('Merge PDFs');
    await expect(app.text(/^7 pages ·/)).toBeVisible();
    const merged = await savedPdf(app);
    expect(programs.zbarText(programs.popplerPicture(merged, 1))).toBe(LINK);
    const ink = await inkBox(programs.popplerPicture(merged, 3), isBlue);
    expect([ink.left, ink.bottom]).toEqual([expect.closeTo(0.05, 1), expect.closeTo(0.96, 1)]);
    expect(programs.qpdfBookmarks(merged).slice(0, 3)).toEqual([
      'Parties 1',
      'Signatures 3',
      'Annex parties 4',
    ]);
    expect(programs.qpdfAttachments(merged)).toEqual(['Terms of Annex']);
  });

  await test.step('splits out the signed page and the next', async () => {
    await app.tap('Split');
    await app.field('Pages').fill('3-4');
    await app.tap('Split PDF');
    await expect(app.text(/Attached files are not carried over/)).toBeVisible();
    const part = await savedPdf(app);
    expect(programs.popplerText(part)).toEqual(['Contract page 3', 'Annex page 1']);
    expect(programs.qpdfBookmarks(part)).toEqual(['Signatures 1', 'Annex parties 2']);
  });

  await test.step('turns the signed page into an image', async () => {
    await app.tap('PDF to Images');
    await app.field('Pages').fill('1');
    await app.tap('Convert');
    await app.tap('Close');
    await app.tap('Show images');
    const { bytes } = await app.download('Save to files');
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 1111 });
    expect((await inkBox(bytes, isBlue)).bottom).toBeCloseTo(0.96, 1);
    await app.tap('Close');
    await app.tap('Back');
  });

  await test.step('extracts the text of a region', async () => {
    await app.tap('Extract Text');
    await app.option('Region').click();
    await drag(page, 'Page to draw a region on', [
      [0.1, 0.1],
      [0.4, 0.3],
    ]);
    await app.tap('Extract');
    await expect(page.getByRole('textbox').filter({ visible: true })).toHaveValue('Contract');
  });
});
