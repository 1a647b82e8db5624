import { z } from 'zod';
import { MAX_QUANTITY } from '../../constants/inventory';
import { findByBarcode, readTypedBarcode } from './barcodes';

export const nameOf = (item) => item.name || item.barcode;

export const formValuesOf = ({ barcode = '', name = '', quantity = 1, location }) => ({
  barcode,
  name,
  quantity: String(quantity),
  location: location ?? '',
});

/** A barcode that is left as it was keeps the format it was scanned in. */
export const codeOf = (typed, item) =>
  typed === item.barcode ? { format: item.format, barcode: typed } : readTypedBarcode(typed);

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
        .refine((quantity) => quantity <= MAX_QUANTITY, `The most is ${MAX_QUANTITY}.`),
      location: z.string().trim(),
    })
    .transform(({ barcode, ...fields }) => ({ ...fields, ...codeOf(barcode, item) }));
