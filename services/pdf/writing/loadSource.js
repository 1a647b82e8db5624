import { PDFInvalidObject } from 'pdf-lib';
import { bookmarksOf } from './BookmarkCollector';
import { labelRuns } from './LabelCollector';
import { removeUnkeepable } from './losses';
import { dictAt, dictsAt, listAt, name, nameTreeEntries, treeNodes, valueAt } from './objects';
import { parsePdf } from './parsePdf';
import { namedPlaces } from './places';

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'].map(name);

function withInherited(page) {
  for (let above = page.parent; above; above = above.parent) {
    for (const key of INHERITED) {
      if (!page.dict.has(key) && above.dict.has(key)) page.dict.set(key, above.dict.get(key));
    }
  }
  return page;
}

const isPage = ({ dict }) => !dict.has(name('Kids')) && valueAt(dict, 'Type') !== name('Pages');

/**
 * A file to take pages from. `pageParts` holds the page tree, annotations and form fields, which link
 * to each other and may be copied only with their page. `hasSoundTree` says that the tree has no
 * loop, gap or wrong count, so that every reader finds the same pages in it.
 */
export async function loadSource(bytes) {
  const doc = await parsePdf(bytes);
  const { catalog, context } = doc;
  const tree = treeNodes(context, [catalog.get(name('Pages'))]);
  const pages = tree.filter(isPage).map(withInherited);
  if (pages.length === 0) throw new Error('The file has no pages');
  const kids = tree.flatMap(({ dict }) => listAt(dict, 'Kids'));
  if (kids.some((kid) => context.lookup(kid) instanceof PDFInvalidObject)) {
    throw new Error('A page is damaged, and would be lost');
  }

  const fields = treeNodes(context, listAt(dictAt(catalog, 'AcroForm'), 'Fields'));
  const fieldsAndAnnotations = [
    ...fields.map(({ dict }) => dict),
    ...pages.flatMap(({ dict }) => dictsAt(dict, 'Annots')),
  ];
  const source = {
    doc,
    pages,
    hasSoundTree:
      new Set(tree.map(({ dict }) => dict)).size === kids.length + 1 &&
      valueAt(tree[0].dict, 'Count')?.asNumber?.() === pages.length,
    pageParts: new Set([...tree.map(({ dict }) => dict), ...fieldsAndAnnotations]),
    namedPlaces: namedPlaces(catalog),
    labelRuns: labelRuns(catalog),
    attachments: nameTreeEntries(catalog, 'EmbeddedFiles'),
    losses: removeUnkeepable(catalog, fieldsAndAnnotations),
  };
  return { ...source, bookmarks: bookmarksOf(source) };
}
