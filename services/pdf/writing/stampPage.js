import { PDFArray, PDFPage, PDFPageLeaf } from 'pdf-lib';
import { unreadable } from '../../../utils/pdf/errors';
import { stampMatrix, visibleBox } from '../../../utils/pdf/pageBoxes';
import { drawSceneOnPage } from '../../export/sceneToPdf';
import { dictAt, listAt, name, valueAt } from './objects';
import { savePdf } from './savePdf';

const numbersAt = (dict, key) => listAt(dict, key).map((n) => dict.context.lookup(n)?.asNumber?.());

/** Pages can share their lists of contents and resources, and only this page is to change. */
function ownPage(doc, { ref, dict }) {
  const leaf = PDFPageLeaf.fromMapWithContext(dict.asMap(), doc.context);
  const contents = valueAt(leaf, 'Contents');
  if (contents instanceof PDFArray) leaf.set(name('Contents'), contents.clone());
  const resources = dictAt(leaf, 'Resources')?.clone() ?? doc.context.obj({});
  resources.set(name('XObject'), dictAt(resources, 'XObject')?.clone() ?? doc.context.obj({}));
  leaf.set(name('Resources'), resources);
  doc.context.assign(ref, leaf);
  return PDFPage.of(leaf, ref, doc);
}

export async function stampPage({ doc, pages, losses }, number, rect, scene, task) {
  if (!pages[number - 1]) throw unreadable(undefined, number);
  const page = ownPage(doc, pages[number - 1]);
  const box = visibleBox(numbersAt(page.node, 'MediaBox'), numbersAt(page.node, 'CropBox'));
  const rotate = valueAt(page.node, 'Rotate')?.asNumber?.() ?? 0;
  await drawSceneOnPage(doc, page, scene, stampMatrix({ box, rotate }, rect, scene));
  return { bytes: await savePdf(doc, task), pageCount: pages.length, losses };
}
