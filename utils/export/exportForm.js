import { z } from 'zod';
import { EXPORT_SIZE, JPEG_QUALITY, PRINT_SIZE_MM } from '../../constants/export';
import { hasBackground } from './backgrounds';
import { EXPORT_FORMATS, canExportAs } from './exportFormats';
import { suggestedName } from './fileNames';
import { lengthField, lengthIn, typedMm, wholeField } from './lengths';
import { largestPrintMm } from './pageLayout';

export const formatsOf = (subject) => subject.formats ?? Object.keys(EXPORT_FORMATS);

export const isOnPaper = ({ format, page }) => format === 'pdf' && page !== 'fit';

/** What the Export sheet starts with. An animation starts as a GIF, the one format that moves. */
export function initialValues(subject, scene, defaultFormat) {
  const offered = formatsOf(subject).filter((format) => canExportAs(subject, format));
  const format = ['gif', defaultFormat].find((choice) => offered.includes(choice)) ?? offered[0];
  return {
    format,
    size: String(EXPORT_FORMATS[format].initialSize),
    jpegQuality: JPEG_QUALITY.initial,
    transparent: !hasBackground(scene),
    page: 'fit',
    printSize: String(PRINT_SIZE_MM.initial),
    unit: 'mm',
    name: suggestedName(subject.name),
  };
}

/** The changes that go with a new format: a size that was left alone follows it. */
export function formatChanges(values, format) {
  const isUntouched = values.size === String(EXPORT_FORMATS[values.format].initialSize);
  return { format, size: isUntouched ? String(EXPORT_FORMATS[format].initialSize) : values.size };
}

/** The changes that go with a new unit: the printed size stays the same. */
export function unitChanges({ printSize, unit: oldUnit }, unit) {
  const mm = typedMm(printSize, oldUnit);
  return { unit, printSize: Number.isNaN(mm) ? printSize : String(lengthIn(unit, mm)) };
}

/** Turns the sheet's values into `renderExport`'s options. A field that is hidden is not checked. */
export function exportSchema(values, scene) {
  const shared = z.object({
    format: z.enum(Object.keys(EXPORT_FORMATS)),
    jpegQuality: z.number(),
    transparent: z.boolean(),
    page: z.string(),
    unit: z.string(),
  });
  if (!isOnPaper(values)) {
    return shared.extend({ size: wholeField(EXPORT_SIZE.min, EXPORT_SIZE.max, ' px') });
  }
  const largest = largestPrintMm(scene, values.page);
  return shared
    .extend({ printSize: lengthField(values.unit, PRINT_SIZE_MM.min, largest) })
    .transform(({ printSize, ...rest }) => ({ ...rest, printMm: printSize }));
}
