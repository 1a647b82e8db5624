import { z } from 'zod';
import { INVOICE_LAYOUT_LABELS, INVOICE_STATUSES } from '../../constants/invoices';
import { isCalendarDate } from '../calendarDates';
import { hexColor, id } from './fields';

const calendarDate = z.string().refine(isCalendarDate);
const decimal = z.string().regex(/^\d+(\.\d+)?$/);
const party = z.object({ name: z.string(), address: z.string(), taxId: z.string().nullish() });

// The code's scene is kept from the moment it is attached; the rest is added on issue.
const snapshot = z.object({
  code: z.object({ width: z.number(), height: z.number(), nodes: z.array(z.any()) }).nullish(),
  seller: party.extend({ logoUri: z.string().nullish() }).nullish(),
  totals: z
    .object({ lines: z.array(decimal), subtotal: decimal, tax: decimal, total: decimal })
    .nullish(),
});

export const invoiceSchema = z.object({
  id,
  number: z.string().regex(/^\d*$/),
  status: z.enum(Object.keys(INVOICE_STATUSES)),
  issueDate: calendarDate,
  dueDate: calendarDate,
  buyer: party,
  lines: z
    .array(z.object({ desc: z.string(), qty: z.number().positive(), unitPrice: z.number().min(0) }))
    .min(1),
  taxRate: z.number().min(0).max(100),
  currency: z.string().regex(/^[A-Z]{3}$/),
  accent: hexColor,
  layout: z.enum(Object.keys(INVOICE_LAYOUT_LABELS)),
  codeItemId: z.string().nullish(),
  notes: z.string().nullish(),
  snapshot: snapshot.default({}),
});

/** The fields that the editor holds as they are stored, because they are chosen and not typed. */
export const invoiceLookSchema = invoiceSchema.pick({
  accent: true,
  layout: true,
  codeItemId: true,
  snapshot: true,
});

const typed = z.string();

/** An invoice's form as it is being typed. Its `id` is the draft's, or `new`. */
export const invoiceEditSchema = z.object({
  id,
  form: invoiceLookSchema.extend({
    buyer: party,
    issueDate: typed,
    dueDate: typed,
    lines: z.array(z.object({ desc: typed, qty: typed, unitPrice: typed })),
    taxRate: typed,
    currency: typed,
    notes: typed,
  }),
});
