import { z } from 'zod';
import { MAX_QUANTITY } from '../../constants/inventory';
import { CODE_FORMATS } from '../codes/formats';
import { withThousands } from '../words';
import { findByBarcode, readTypedBarcode, retailReadingOf } from './barcodes';

export const nameOf = (item) => item.name || item.barcode;

export const formValuesOf = ({ barcode = '', name = '', quantity = 1, location }) => ({
  barcode,
  name,
  quantity: String(quantity),
  location: location ?? '',
});

/** A barcode that is left as it was keeps the format it was scanned in. */
const codeOf = (typed, item) =>
  typed === item.barcode ? { format: item.format, barcode: typed } : readTypedBarcode(typed);

/** The barcode's format. A mistyped retail code would never match its scan, so that is pointed out. */
export function barcodeHint(typed, item) {
  if (!typed) return undefined;
  const { format } = codeOf(typed, item);
  const label = CODE_FORMATS[format]?.label;
  const retail = typed !== item.barcode && retailReadingOf(typed);
  if (!retail || retail.format === format) return label;
  return `${label}. If it is ${CODE_FORMATS[retail.format].label}, check the digits: these would end in ${retail.check}.`;
}

/** The form's rules for editing `item` (empty for a new one) among all `items`. */
export const itemFormSchema = (item, items) =>
  z
    .object({
      barcode: z
        .string()
        .regex(/\S/, 'Enter the barcode.')
        .superRefine((typed, context) => {
          const others = items.filter(({ id }) => id !== item.id);
          const twin = findByBarcode(others, codeOf(typed, item));
          if (twin) context.addIssue(`“${nameOf(twin)}” already has this barcode.`);
        }),
      name: z.string().trim(),
      quantity: z
        .string()
        .trim()
        .regex(/^\d+$/, 'Enter a whole number, 0 or more, in digits only.')
        .transform(Number)
        .refine(
          (quantity) => quantity <= MAX_QUANTITY,
          `The most is ${withThousands(MAX_QUANTITY)}.`,
        ),
      location: z.string().trim(),
    })
    .transform(({ barcode, ...fields }) => ({ ...fields, ...codeOf(barcode, item) }));
