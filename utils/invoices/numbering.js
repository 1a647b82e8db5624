import { INVOICE_NUMBER_DIGITS } from '../../constants/invoices';

export const formatInvoiceNumber = (number) => String(number).padStart(INVOICE_NUMBER_DIGITS, '0');

/**
 * The number that the next invoice takes. An invoice is written before the counter is, so after a
 * stop between the two writes the issued invoices are ahead of the counter, and they decide.
 */
export const nextNumber = (counter, invoices) =>
  invoices.reduce((next, { number }) => Math.max(next, Number(number) + 1), counter);

export const invoiceTitle = ({ number }) => (number ? `Invoice ${number}` : 'Draft invoice');

/** What to tell someone who is about to issue, with anything that they may have forgotten. */
export function issueWarning({ buyer, lines }, seller) {
  const gaps = [
    !seller.name && 'Your seller profile has no name.',
    !buyer.name && 'The buyer has no name.',
    lines.some((line) => !line.desc) && 'A line has no description.',
  ];
  return [...gaps.filter(Boolean), "An issued invoice can't be edited or deleted."].join(' ');
}
