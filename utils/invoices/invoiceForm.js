import { z } from 'zod';
import {
  DEFAULT_TERM_DAYS,
  INVOICE_DEFAULTS,
  MAX_ADDRESS_LINES,
  MAX_DECIMALS,
  MAX_INVOICE_LINES,
  MAX_INVOICE_NUMBER,
  MAX_QUANTITY,
  MAX_TEXT_LENGTHS,
  MAX_UNIT_PRICE,
} from '../../constants/invoices';
import { invoiceLookSchema } from '../records/invoice';
import { formatNumber, readingsOf, typedForm } from './amounts';
import { addDays, isCalendarDate } from '../calendarDates';
import { isCurrency, minorUnitOf } from './currencies';
import { formatInvoiceNumber } from './numbering';
import { invoiceTotals } from './totals';

function readNumber(typed, { name, max, mayBeZero, whenBlank }) {
  const text = typed.trim() || whenBlank;
  if (!text) return { error: `Enter the ${name}` };
  if (/^[-−]/.test(text)) return { error: `The ${name} can't be negative` };
  const readings = readingsOf(text);
  if (readings.length === 0) return { error: `The ${name} must be a number, such as 12.50` };
  const [value, other] = readings.filter((reading) => reading <= max);
  if (value === undefined) return { error: `The ${name} can be at most ${formatNumber(max)}` };
  if (other !== undefined) return { error: `Is “${text}” ${value} or ${other}?` };
  if (value === 0 && !mayBeZero) return { error: `The ${name} must be more than 0` };
  if (Number(value.toFixed(MAX_DECIMALS)) !== value) {
    return { error: `The ${name} can have at most ${MAX_DECIMALS} decimals` };
  }
  return { value };
}

const typedNumber = (rule) =>
  z.string().transform((typed, context) => {
    const { value, error } = readNumber(typed, rule);
    if (error) context.addIssue({ code: 'custom', message: error });
    return error ? z.NEVER : value;
  });

const text = (kind) =>
  z.string().trim().max(MAX_TEXT_LENGTHS[kind], `At most ${MAX_TEXT_LENGTHS[kind]} characters`);

const address = text('address').refine(
  (typed) => typed.split('\n').length <= MAX_ADDRESS_LINES,
  `At most ${MAX_ADDRESS_LINES} lines`,
);
const party = z.object({ name: text('name'), address, taxId: text('taxId') });
const date = z.string().refine(isCalendarDate, 'Choose a date');
const qty = typedNumber({ name: 'quantity', max: MAX_QUANTITY });
const unitPrice = typedNumber({ name: 'price', max: MAX_UNIT_PRICE, mayBeZero: true });
const taxRate = typedNumber({ name: 'tax rate', max: 100, mayBeZero: true, whenBlank: '0' });

/** Reads the editor's text into an invoice's fields. */
export const invoiceFormSchema = invoiceLookSchema
  .extend({
    buyer: party,
    issueDate: date,
    dueDate: date,
    lines: z
      .array(z.object({ desc: text('desc'), qty, unitPrice }))
      .min(1)
      .max(MAX_INVOICE_LINES),
    taxRate,
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .refine(isCurrency, 'Enter a three-letter currency code, such as CAD'),
    notes: text('notes'),
  })
  .refine((form) => form.dueDate >= form.issueDate, {
    path: ['dueDate'],
    message: "The due date can't be before the issue date",
    when: () => true,
  });

/** `lowestNumber` is one past the last invoice issued. */
export const sellerFormSchema = (lowestNumber) =>
  party.extend({
    logoUri: z.string().nullish(),
    nextInvoiceNo: z
      .string()
      .trim()
      .regex(/^\d+$/, 'Enter a whole number')
      .transform(Number)
      .pipe(
        z
          .number()
          .min(
            lowestNumber,
            `Numbers are never reused: ${formatInvoiceNumber(lowestNumber)} is the lowest free one`,
          )
          .max(MAX_INVOICE_NUMBER, `At most ${formatNumber(MAX_INVOICE_NUMBER)}`),
      ),
  });

export const BLANK_LINE = { desc: '', qty: '1', unitPrice: '' };

export const formOf = ({ id, number, status, ...invoice }) => ({
  ...invoice,
  buyer: { ...invoice.buyer, taxId: invoice.buyer.taxId ?? '' },
  lines: invoice.lines.map((line) => ({
    desc: line.desc,
    qty: typedForm(line.qty),
    unitPrice: typedForm(line.unitPrice, Math.min(2, minorUnitOf(invoice.currency))),
  })),
  taxRate: invoice.taxRate ? String(invoice.taxRate) : '',
  notes: invoice.notes ?? '',
});

/** A new invoice takes its tax, currency and look from the latest one. */
export function blankForm(issueDate, latest = INVOICE_DEFAULTS) {
  return {
    buyer: { name: '', address: '', taxId: '' },
    issueDate,
    dueDate: addDays(issueDate, DEFAULT_TERM_DAYS),
    lines: [BLANK_LINE],
    taxRate: latest.taxRate ? String(latest.taxRate) : '',
    currency: latest.currency,
    accent: latest.accent,
    layout: latest.layout,
    codeItemId: null,
    notes: '',
    snapshot: {},
  };
}

/**
 * The totals of a form that is still being typed. A line with no price yet counts for nothing;
 * anything else that can't be read gives null, never a figure that might be wrong.
 */
export function totalsWhileTyping(form) {
  const currency = form.currency.trim().toUpperCase();
  const rate = taxRate.safeParse(form.taxRate).data;
  const lines = form.lines
    .filter((line) => line.unitPrice.trim() !== '')
    .map((line) => ({
      qty: qty.safeParse(line.qty).data,
      unitPrice: unitPrice.safeParse(line.unitPrice).data,
    }));
  const figures = [rate, ...lines.flatMap(Object.values)];
  if (figures.includes(undefined) || !isCurrency(currency)) return null;
  return { ...invoiceTotals({ lines, taxRate: rate, currency }), currency };
}
