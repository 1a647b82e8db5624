import { writeFile } from 'node:fs/promises';
import { invoicePdf } from '../../../services/invoices/invoicePdf';

export default async function invoiceJob({ invoice, seller, out }) {
  await writeFile(out, await invoicePdf(invoice, seller));
  return true;
}
