import {
  addDays,
  calendarDateOf,
  daysBetween,
  isCalendarDate,
  noonOn,
} from '../../../utils/calendarDates';
import {
  blankForm,
  formOf,
  invoiceFormSchema,
  sellerFormSchema,
  totalsWhileTyping,
} from '../../../utils/invoices/invoiceForm';
import { SELLER, invoiceFields } from '../../support/sampleInvoices';

const typed = (line, changes) => ({
  ...blankForm('2027-01-06'),
  lines: [{ desc: '', qty: '1', unitPrice: '1', ...line }],
  ...changes,
});
const errorsOf = (form) =>
  invoiceFormSchema
    .safeParse(form)
    .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

test.each([
  [typed({ qty: '0' }), 'lines.0.qty: The quantity must be more than 0'],
  [typed({ qty: '2000000' }), 'lines.0.qty: The quantity can be at most 1,000,000'],
  [typed({ unitPrice: '' }), 'lines.0.unitPrice: Enter the price'],
  [typed({ unitPrice: '-1' }), "lines.0.unitPrice: The price can't be negative"],
  [typed({ unitPrice: 'ten' }), 'lines.0.unitPrice: The price must be a number, such as 12.50'],
  [typed({ unitPrice: '0.00001' }), 'lines.0.unitPrice: The price can have at most 4 decimals'],
  [typed({ unitPrice: '1,250' }), 'lines.0.unitPrice: Is “1,250” 1250 or 1.25?'],
  [typed({}, { taxRate: '101' }), 'taxRate: The tax rate can be at most 100'],
  [typed({}, { currency: 'ABC' }), 'currency: Enter a three-letter currency code, such as CAD'],
  [typed({}, { dueDate: '2027-01-05' }), "dueDate: The due date can't be before the issue date"],
])('a mistake is named at its field: %#', (form, error) => {
  expect(errorsOf(form)).toEqual([error]);
});

test('a wrong due date is named while other fields are still wrong', () => {
  expect(errorsOf(typed({ unitPrice: '' }, { dueDate: '2027-01-05' }))).toHaveLength(2);
});

test('a free line, a decimal comma and a three-decimal tax rate are accepted', () => {
  const form = typed({ qty: '5,50', unitPrice: '0' }, { taxRate: '8.875', currency: 'cad' });
  expect(invoiceFormSchema.parse(form)).toMatchObject({
    lines: [{ qty: 5.5, unitPrice: 0 }],
    taxRate: 8.875,
    currency: 'CAD',
  });
});

test('a draft opened and saved again is unchanged', () => {
  const fields = invoiceFields({
    lines: [{ desc: 'Fuel', qty: 1.125, unitPrice: 1.899 }],
    taxRate: 8.875,
  });
  expect(invoiceFormSchema.parse(formOf(fields))).toEqual(fields);
});

test('while typing, an unpriced line counts for nothing and a doubtful one hides the total', () => {
  const withSecond = (unitPrice) =>
    totalsWhileTyping(
      typed(
        {},
        {
          lines: [
            { qty: '2', unitPrice: '10' },
            { qty: '1', unitPrice },
          ],
        },
      ),
    );
  expect(withSecond('').total).toBe('20.00');
  expect(withSecond('1,250')).toBeNull();
});

test('the counter can be raised, but not set to a number already used', () => {
  const read = (nextInvoiceNo) => sellerFormSchema(8).safeParse({ ...SELLER, nextInvoiceNo });
  expect(read('00120').data.nextInvoiceNo).toBe(120);
  expect(read('7').error.issues[0].message).toContain('00008');
});

test('dates are calendar dates, across clock changes and leap days', () => {
  expect(addDays('2028-02-15', 14)).toBe('2028-02-29');
  expect(daysBetween('2027-03-01', '2027-04-01')).toBe(31);
  expect(calendarDateOf(new Date(2027, 0, 6, 23, 59))).toBe('2027-01-06');
  expect(calendarDateOf(noonOn('2027-03-28'))).toBe('2027-03-28');
  expect(['2027-02-29', '2027-13-01', '6/1/2027'].some(isCalendarDate)).toBe(false);
});
