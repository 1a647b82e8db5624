import { PDFArray, PDFPage, PDFPageLeaf, decodePDFRawStream, mergeIntoTypedArray } from 'pdf-lib';
import { unpairedStates } from '../../../utils/pdf/contentStream';
import { unreadable } from '../../../utils/pdf/errors';
import { stampBox, stampMatrix, visibleBox } from '../../../utils/pdf/pageBoxes';
import { drawOnPage, embedScene } from '../../export/sceneToPdf';
import { clearEmptyFields } from './clearFields';
import { dictAt, name, numbersAt, valueAt } from './objects';
import { raiseStamp } from './raiseStamp';
import { savePdf } from './savePdf';
import { drawingsOf } from './usedResources';

/** It holds what it inherits already, so a faulty page tree above it does not matter. */
class LoneLeaf extends PDFPageLeaf {
  ascend(visit) {
    visit(this);
  }
}

/** Pages can share their lists of contents and resources, and only this page is to change. */
function ownPage(doc, { ref, dict }) {
  const leaf = new LoneLeaf(dict.asMap(), doc.context);
  const contents = valueAt(leaf, 'Contents');
  if (contents instanceof PDFArray) leaf.set(name('Contents'), contents.clone());
  const resources = dictAt(leaf, 'Resources')?.clone() ?? doc.context.obj({});
  resources.set(name('XObject'), dictAt(resources, 'XObject')?.clone() ?? doc.context.obj({}));
  leaf.set(name('Resources'), resources);
  doc.context.assign(ref, leaf);
  return PDFPage.of(leaf, ref, doc);
}

/** A page's content streams as one, or nothing if pdf-lib cannot decode them. */
function drawingOf(leaf) {
  try {
    const parts = drawingsOf(leaf).map((stream) => decodePDFRawStream(stream).decode());
    return mergeIntoTypedArray(...parts.flatMap((part) => [part, '\n']));
  } catch {
    return [];
  }
}

/** Otherwise a scale or clip that the page leaves in force would move or hide the stamp. */
function pairStates(leaf) {
  const { missingSaves, missingRestores } = unpairedStates(drawingOf(leaf));
  if (missingSaves + missingRestores === 0) return;
  const repeated = (operator, count) =>
    leaf.context.register(leaf.context.stream(`\n${operator}\n`.repeat(count)));
  leaf.normalize();
  leaf.wrapContentStreams(repeated('q', missingSaves), repeated('Q', missingRestores));
}

export async function stampPage({ doc, pages, losses }, number, rect, scene, task) {
  if (!pages[number - 1]) throw unreadable(undefined, number);
  const page = ownPage(doc, pages[number - 1]);
  const box = visibleBox(numbersAt(page.node, 'MediaBox'), numbersAt(page.node, 'CropBox'));
  const rotate = valueAt(page.node, 'Rotate')?.asNumber?.() ?? 0;
  const matrix = stampMatrix({ box, rotate }, rect, scene);
  pairStates(page.node);
  const art = await embedScene(doc, scene);
  await drawOnPage(page, art, matrix);
  const stamp = { art, matrix, box: stampBox(matrix, scene) };
  clearEmptyFields(page.node, stamp.box);
  raiseStamp(page, stamp);
  return { bytes: await savePdf(doc, task), pageCount: pages.length, losses };
}
