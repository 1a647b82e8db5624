import { PDFDocument } from 'pdf-lib';
import { dictAt, dictsAt, listAt, name, treeNodes, valueAt } from './objects';
import { OBJECTS_PER_TICK } from './savePdf';

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'].map(name);

function withInherited(page) {
  for (let above = page.parent; above; above = above.parent) {
    for (const key of INHERITED) {
      if (!page.dict.has(key) && above.dict.has(key)) page.dict.set(key, above.dict.get(key));
    }
  }
  return page;
}

/** Places in the file that links go to by name. */
function namedPlaces(catalog) {
  const { context } = catalog;
  const entries = dictAt(catalog, 'Dests')?.entries() ?? [];
  const tree = dictAt(catalog, 'Names')?.get(name('Dests'));
  for (const { dict } of treeNodes(context, [tree])) {
    const pairs = listAt(dict, 'Names');
    for (let at = 0; at + 1 < pairs.length; at += 2) entries.push(pairs.slice(at, at + 2));
  }
  return new Map(entries.map(([key, place]) => [context.lookup(key)?.decodeText?.(), place]));
}

/**
 * A file to take pages from: `{ doc, pages, pageParts, namedPlaces }`. `pageParts` holds the page
 * tree, annotations and form fields, which link to each other and may be copied only with their page.
 */
export async function loadSource(bytes) {
  const doc = await PDFDocument.load(bytes, {
    ignoreEncryption: true,
    updateMetadata: false,
    parseSpeed: OBJECTS_PER_TICK,
  });
  if (doc.isEncrypted) throw new Error('The file is encrypted');
  const { catalog, context } = doc;
  const tree = treeNodes(context, [catalog.get(name('Pages'))]);
  const isPage = ({ dict }) => !dict.has(name('Kids')) && valueAt(dict, 'Type') !== name('Pages');
  const pages = tree.filter(isPage).map(withInherited);
  if (pages.length === 0) throw new Error('The file has no pages');

  const fields = treeNodes(context, listAt(dictAt(catalog, 'AcroForm'), 'Fields'));
  const pageParts = new Set([...tree, ...fields].map(({ dict }) => dict));
  for (const { dict } of pages) dictsAt(dict, 'Annots').forEach((annot) => pageParts.add(annot));
  return { doc, pages, pageParts, namedPlaces: namedPlaces(catalog) };
}
