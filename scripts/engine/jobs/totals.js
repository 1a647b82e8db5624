import { invoiceTotals } from '../../../utils/invoices/totals';

export default function totals(job) {
  const { subtotal, tax, total } = invoiceTotals(job);
  return { subtotal, tax, total };
}
