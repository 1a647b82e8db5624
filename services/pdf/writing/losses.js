import { PDFBool } from 'pdf-lib';
import { READ_ONLY, flagsOf } from './FormCollector';
import { dictAt, name, nameTreeEntries, valueAt } from './objects';

// What a new file cannot keep, by the keys of `LOSSES` in constants/pdf.js.

/**
 * Takes out what holds only for the file's present bytes, and says what that was. Left in, a digital
 * signature would make viewers call the new file corrupt, and an XFA form would hide its pages.
 */
export function removeUnkeepable(catalog, fields) {
  const signed = fields.filter((field) => dictAt(field, 'V')?.has(name('ByteRange')));
  for (const field of signed) {
    field.delete(name('V'));
    // It keeps its look, and does not offer to be signed.
    field.set(name('Ff'), catalog.context.obj(flagsOf(field) | READ_ONLY));
  }
  const form = dictAt(catalog, 'AcroForm');
  form?.delete(name('SigFlags'));
  ['Perms', 'DSS'].forEach((key) => catalog.delete(name(key)));

  const losses = signed.length > 0 ? ['signature'] : [];
  if (valueAt(catalog, 'NeedsRendering') === PDFBool.True && form?.delete(name('XFA'))) {
    catalog.delete(name('NeedsRendering'));
    losses.push('xfaPages');
  }
  return losses;
}

/** What copying all or some of a source's pages into another file loses. */
export function lossesOfCopying(source, { isWhole }) {
  const { catalog } = source.doc;
  const hasXfa = dictAt(catalog, 'AcroForm')?.has(name('XFA'));
  return [
    ...source.losses,
    ...(hasXfa ? ['xfaRules'] : []),
    ...(!isWhole && source.attachments.length > 0 ? ['attachments'] : []),
    ...(dictAt(catalog, 'StructTreeRoot') ? ['tags'] : []),
    ...(nameTreeEntries(catalog, 'JavaScript').length > 0 ? ['scripts'] : []),
  ];
}
