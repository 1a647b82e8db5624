import { INVOICE_NUMBER_DIGITS } from '../../constants/invoices';

export const formatInvoiceNumber = (number) => String(number).padStart(INVOICE_NUMBER_DIGITS, '0');

/**
 * The number that the next invoice takes. An invoice is written before the counter is, so after a
 * stop between the two writes the issued invoices are ahead of the counter, and they decide.
 */
export const nextNumber = (counter, invoices) =>
  invoices.reduce((next, { number }) => Math.max(next, Number(number) + 1), counter);

export const invoiceTitle = ({ number }) => (number ? `Invoice ${number}` : 'Draft invoice');
