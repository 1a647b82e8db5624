export const INVOICE_NUMBER_DIGITS = 5;
export const MAX_INVOICE_NUMBER = 999_999_999;
export const MAX_INVOICE_LINES = 200;

// With at most four decimals these stay under 15 digits, which a JSON number holds exactly.
export const MAX_QUANTITY = 1_000_000;
export const MAX_UNIT_PRICE = 10_000_000_000;
export const MAX_DECIMALS = 4;

export const MAX_TEXT_LENGTHS = { name: 120, address: 300, taxId: 40, desc: 500, notes: 2000 };
export const MAX_ADDRESS_LINES = 8;

export const PAYMENT_TERMS_DAYS = [0, 7, 14, 30];
export const DEFAULT_TERM_DAYS = 14;

export const INVOICE_DEFAULTS = {
  taxRate: 0,
  currency: 'USD',
  accent: '#0062CC',
  layout: 'modern',
};

export const INVOICE_STATUSES = {
  draft: { label: 'Draft', tone: 'muted', icon: 'create-outline' },
  issued: { label: 'Issued', tone: 'accent', icon: 'receipt-outline' },
  paid: { label: 'Paid', tone: 'success', icon: 'checkmark-done-outline' },
};

export const INVOICE_LAYOUT_LABELS = { classic: 'Classic', modern: 'Modern', minimal: 'Minimal' };

/** A4, in points. */
export const INVOICE_PAGE = { width: 595, height: 842, margin: 50 };

export const LOGO_SIDE = 600;
