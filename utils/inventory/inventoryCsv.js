import Papa from 'papaparse';
import { CODE_FORMATS } from '../codes/formats';

// Without a byte order mark, Excel misreads UTF-8.
const BOM = '\uFEFF';

// Papa's own pattern misses a formula that spans lines.
const FORMULA_START = /^[=+\-@\t\r]/;

/** RFC 4180. A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function inventoryCsv(items) {
  const rows = items.map((item) => [
    item.barcode,
    CODE_FORMATS[item.format]?.label ?? item.format,
    item.name,
    item.quantity,
    item.location ?? '',
    item.updatedAt,
  ]);
  const header = ['Barcode', 'Format', 'Name', 'Quantity', 'Location', 'Updated'];
  const quotes = (value) => typeof value === 'string';
  return `${BOM}${Papa.unparse([header, ...rows], { quotes, escapeFormulae: FORMULA_START })}\r\n`;
}
