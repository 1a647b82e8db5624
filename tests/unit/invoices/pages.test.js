import {
  INVOICE_LAYOUT_LABELS,
  INVOICE_PAGE,
  MAX_TEXT_LENGTHS,
  MAX_QUANTITY,
  MAX_UNIT_PRICE,
} from '../../../constants/invoices';
import { invoicePages } from '../../../services/invoices/invoicePages';
import { artworkScene } from '../../../services/invoices/pageScene';
import { contrastOf } from '../../../utils/colors/colors';
import { inksFor } from '../../../utils/invoices/inks';
import { SELLER, issuedInvoice } from '../../support/sampleInvoices';

const textBoxes = (page) =>
  page.marks
    .filter((mark) => mark.line?.width > 0)
    .map(({ line, x, y, size }) => ({
      left: x,
      right: x + line.width * size,
      top: y - size * 0.75,
      bottom: y,
    }));

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

test.each(Object.keys(INVOICE_LAYOUT_LABELS))(
  '%s keeps the longest text and largest figures on the page and apart',
  async (layout) => {
    const longest = (kind) => 'Wide words '.repeat(200).slice(0, MAX_TEXT_LENGTHS[kind]);
    const party = { name: longest('name'), address: longest('address'), taxId: longest('taxId') };
    const line = { desc: longest('desc'), qty: MAX_QUANTITY - 0.0001, unitPrice: MAX_UNIT_PRICE };
    const invoice = issuedInvoice({
      layout,
      buyer: party,
      lines: [line, line, line],
      currency: 'KWD',
      notes: 'A note\n'.repeat(90),
    });
    const { width, height, margin } = INVOICE_PAGE;
    for (const page of await invoicePages(invoice, party)) {
      const boxes = textBoxes(page);
      const strays = boxes.filter(
        (box) =>
          box.left < margin - 1 || box.right > width - margin + 1 || box.bottom > height - 30,
      );
      expect(strays).toEqual([]);
      expect(boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    }
  },
);

test('characters that no bundled font has are drawn as a picture', async () => {
  const picturesFor = async (name) => {
    const [page] = await invoicePages(issuedInvoice({ buyer: { name, address: '' } }), SELLER);
    return (await artworkScene(page)).nodes.filter((node) => node.kind === 'image');
  };
  expect(await picturesFor('Łódź Чай')).toHaveLength(0);
  expect(await picturesFor('Tea 茶')).toHaveLength(1);
});

test.each(['#FFFFFF', '#FFFF00', '#808080', '#000000'])(
  'text stays readable with the accent %s',
  (accent) => {
    const ink = inksFor(accent);
    expect(contrastOf(ink.accentText, ink.wash)).toBeGreaterThanOrEqual(4.5);
    expect(contrastOf(ink.onAccent, accent)).toBeGreaterThanOrEqual(4.5);
  },
);
