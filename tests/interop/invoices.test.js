import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { INVOICE_LAYOUT_LABELS } from '../../constants/invoices';
import { uriOf } from '../../services/files/files';
import { saveMedia } from '../../services/files/media';
import { invoicePdf } from '../../services/invoices/invoicePdf';
import { codeScene } from '../../utils/codes/codeScene';
import { SELLER, issuedInvoice, manyLines } from '../support/sampleInvoices';

const run = (program, ...args) => execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe' });

const written = async (invoice, seller = SELLER) =>
  uriOf(await saveMedia(await invoicePdf(invoice, seller), 'pdf'));

const pageTexts = (pdf) => run('pdftotext', '-layout', pdf, '-').split('\f').slice(0, -1);

function scanPage(pdf, number) {
  run('pdftoppm', '-r', '200', '-gray', '-singlefile', '-f', number, '-l', number, pdf, pdf);
  return run('zbarimg', '-q', '--raw', `${pdf}.pgm`).trim();
}

test.each(Object.keys(INVOICE_LAYOUT_LABELS))(
  'a 100-line %s invoice has all its text, its logo and a code that scans',
  async (layout) => {
    const logo = await sharp({
      create: { width: 90, height: 30, channels: 4, background: '#e4572e' },
    })
      .png()
      .toBuffer();
    const code = await codeScene({ format: 'qr', payload: 'https://example.com/pay/42' });
    const lines = manyLines(100);
    const buyer = { name: 'Łódź Чай', address: '(a) \\ <b> & c' };
    const invoice = issuedInvoice({ layout, lines, buyer, currency: 'INR', snapshot: { code } });
    const pdf = await written(invoice, { ...SELLER, logoUri: await saveMedia(logo, 'png') });

    run('qpdf', '--check', pdf);
    const pages = pageTexts(pdf);
    for (const words of [buyer.name, buyer.address, SELLER.name, '00042', '6 Jan 2027']) {
      expect(pages[0]).toContain(words);
    }
    expect(pages.join().match(/Item\d+/g)).toEqual(lines.map(({ desc }) => desc.split(' ')[0]));
    expect(pages.join().match(/delivery/g)).toHaveLength(25);
    pages.forEach((text, index) => {
      expect(text).toMatch(/DESCRIPTION +QTY +UNIT PRICE +AMOUNT/);
      expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    });
    expect(pages.at(-1)).toMatch(/Total \(INR\) +₹172,817\.15/);
    for (const font of run('pdffonts', pdf).trim().split('\n').slice(2)) {
      expect(font).toMatch(/yes yes yes/);
    }
    expect(run('pdfimages', '-list', pdf)).toMatch(/image +90 +30/);
    expect(scanPage(pdf, String(pages.length))).toBe('https://example.com/pay/42');
  },
);

test.each([
  ['ean13', '4006381333931'],
  ['code128', 'INVOICE-00042-EXAMPLE-PRINT'],
  ['qr', 'A long payment reference. '.repeat(40).trim()],
])('a %s code is printed large enough to scan', async (format, payload) => {
  const code = await codeScene({ format, payload });
  expect(scanPage(await written(issuedInvoice({ snapshot: { code } })), '1')).toBe(payload);
});

test('an issued invoice prints the seller that it was issued with', async () => {
  const pdf = await written(issuedInvoice({ snapshot: { seller: SELLER } }), {
    ...SELLER,
    name: 'Renamed',
  });
  expect(pageTexts(pdf)[0]).toContain(SELLER.name);
});
