import { Big } from 'big.js';
import { minorUnitOf } from './currencies';

/**
 * Every amount is a decimal string, rounded half up to the currency's minor unit. Lines are
 * rounded before they are summed, so that the printed figures add up.
 */
export function invoiceTotals({ lines, taxRate, currency }) {
  const decimals = minorUnitOf(currency);
  const payable = (amount) => amount.round(decimals, Big.roundHalfUp);
  const lineTotals = lines.map(({ qty, unitPrice }) => payable(Big(qty).times(unitPrice)));
  const subtotal = lineTotals.reduce((sum, amount) => sum.plus(amount), Big(0));
  const tax = payable(subtotal.times(taxRate).times('0.01'));
  return {
    lines: lineTotals.map((amount) => amount.toFixed(decimals)),
    subtotal: subtotal.toFixed(decimals),
    tax: tax.toFixed(decimals),
    total: subtotal.plus(tax).toFixed(decimals),
  };
}

/** An issued invoice keeps the totals that it was issued with. */
export const totalsOf = (invoice) => invoice.snapshot.totals ?? invoiceTotals(invoice);
