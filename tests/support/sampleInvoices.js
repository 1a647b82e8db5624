export const SELLER = {
  name: 'Example Print Studio',
  address: '12 Sample Street\nExampleton EX1 2AB',
  taxId: 'GB 000 0000 00',
  logoUri: null,
};

/** An invoice's editable fields: by default the spec's 2 × 10.00 and 1 × 5.50 at 10%. */
export const invoiceFields = (changes) => ({
  buyer: { name: 'Sample Coffee Ltd', address: '4 Market Square\nTestbury', taxId: '' },
  issueDate: '2027-01-06',
  dueDate: '2027-01-20',
  lines: [
    { desc: 'Menu cards', qty: 2, unitPrice: 10 },
    { desc: 'Window sticker', qty: 1, unitPrice: 5.5 },
  ],
  taxRate: 10,
  currency: 'USD',
  accent: '#1D4ED8',
  layout: 'modern',
  codeItemId: null,
  notes: '',
  snapshot: {},
  ...changes,
});

export const issuedInvoice = (changes) => ({
  id: 'sample',
  number: '00042',
  status: 'issued',
  ...invoiceFields(changes),
});

const LONG = ' on recycled card, folded twice, trimmed and packed in boxes of fifty for delivery';

export const manyLines = (count) =>
  Array.from({ length: count }, (_, index) => ({
    desc: `Item${index + 1} printed${index % 4 === 2 ? LONG : ''}`,
    qty: (index % 5) + 0.5,
    unitPrice: 12.25 * (index + 1),
  }));
