import { z } from 'zod';
import {
  EXPORT_SIZE,
  JPEG_QUALITY,
  PAPERS,
  POINTS_PER_MM,
  PRINT_SIZE_MM,
} from '../../constants/export';
import { hasBackground } from './backgrounds';
import { EXPORT_FORMATS, canExportAs } from './exportFormats';
import { suggestedName } from './fileNames';
import { lengthField, lengthIn, typedMm, wholeField } from './lengths';
import { largestPrintMm } from './pageLayout';

export const formatsOf = (subject) => subject.formats ?? Object.keys(EXPORT_FORMATS);

export const isOnPaper = ({ format, page }) => format === 'pdf' && page !== 'fit';

/** A fitted PDF page starts at the subject's size on paper, if it has one. */
function firstSize({ printMm }, format) {
  const isToScale = format === 'pdf' && Number.isFinite(printMm);
  const points = Math.max(EXPORT_SIZE.min, Math.round(printMm * POINTS_PER_MM));
  return String(isToScale ? points : EXPORT_FORMATS[format].initialSize);
}

function firstPrintSize({ printMm = PRINT_SIZE_MM.initial }, scene, { page, unit }) {
  const largest = largestPrintMm(scene, PAPERS[page] ? page : 'a4');
  return String(lengthIn(unit, Math.min(printMm, largest), Math.floor));
}

/** What the Export sheet starts with. An animation starts as a GIF, the one format that moves. */
export function initialValues(subject, scene, defaultFormat) {
  const offered = formatsOf(subject).filter((format) => canExportAs(subject, format));
  const format = ['gif', defaultFormat].find((choice) => offered.includes(choice)) ?? offered[0];
  const print = { page: 'fit', unit: 'mm' };
  return {
    format,
    size: firstSize(subject, format),
    jpegQuality: JPEG_QUALITY.initial,
    transparent: !hasBackground(scene),
    ...print,
    printSize: firstPrintSize(subject, scene, print),
    name: suggestedName(subject.name),
  };
}

/** The changes that go with a new format: a size that was left alone follows it. */
export function formatChanges(subject, values, format) {
  const isUntouched = values.size === firstSize(subject, values.format);
  return { format, size: isUntouched ? firstSize(subject, format) : values.size };
}

/** The changes that go with a new page: a printed size that was left alone follows it. */
export function pageChanges(subject, scene, values, page) {
  const isUntouched = values.printSize === firstPrintSize(subject, scene, values);
  const printSize = firstPrintSize(subject, scene, { ...values, page });
  return isUntouched ? { page, printSize } : { page };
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
