import { formatAmount, formatMoney, formatNumber } from './amounts';
import { formatDate } from '../calendarDates';
import { invoiceTitle } from './numbering';
import { totalsOf } from './totals';

const partyOf = ({ name, address, taxId }) => ({
  name,
  details: [address, taxId && `Tax ID: ${taxId}`].filter(Boolean).join('\n'),
});

/** Every word and figure that an invoice prints, whatever its layout. */
export function printedText(invoice, seller) {
  const { currency, taxRate } = invoice;
  const totals = totalsOf(invoice);
  return {
    title: invoiceTitle(invoice),
    seller: partyOf(seller),
    buyer: partyOf(invoice.buyer),
    facts: [
      ['Invoice no.', invoice.number || 'Draft'],
      ['Issued', formatDate(invoice.issueDate)],
      ['Due', formatDate(invoice.dueDate)],
    ],
    headings: ['Description', 'Qty', 'Unit price', 'Amount'],
    rows: invoice.lines.map(({ desc, qty, unitPrice }, index) => [
      desc.replace(/\s+/g, ' '),
      formatNumber(qty),
      formatAmount(unitPrice, currency),
      formatAmount(totals.lines[index], currency),
    ]),
    sums: [
      ['Subtotal', formatMoney(totals.subtotal, currency)],
      [`Tax (${formatNumber(taxRate)}%)`, formatMoney(totals.tax, currency)],
    ],
    total: [`Total (${currency})`, formatMoney(totals.total, currency)],
    standing: invoice.status === 'paid' ? 'Paid in full' : `Due ${formatDate(invoice.dueDate)}`,
    notes: invoice.notes ?? '',
  };
}
