import { pageLayout, pdfPlacement } from '../../utils/export/pageLayout';
import { imageSources } from '../../utils/scene/imageSources';
import { readScenePicture } from '../pixels/scenePicture';
import { embedPicture } from './pdfPicture';

// A scene or picture that a document shows many times is stored in it once.
const embeddedIn = new WeakMap();

/** The reference of a form that draws the scene. */
export async function embedScene(doc, scene) {
  if (!embeddedIn.has(doc)) embeddedIn.set(doc, { forms: new WeakMap(), images: new Map() });
  const { forms, images } = embeddedIn.get(doc);
  if (!forms.has(scene)) {
    for (const source of imageSources(scene)) {
      if (images.has(source)) continue;
      images.set(source, (await embedPicture(doc, await readScenePicture(source))).ref);
    }
    const { sceneForm } = await import('../../utils/export/pdfForm');
    forms.set(scene, sceneForm(doc.context, scene, images));
  }
  return forms.get(scene);
}

/** Draws an embedded object over the page. A picture fills the unit square before `matrix`. */
export async function drawOnPage(page, ref, matrix) {
  const pdf = await import('pdf-lib');
  page.pushOperators(
    pdf.pushGraphicsState(),
    pdf.concatTransformationMatrix(...matrix),
    pdf.drawObject(page.node.newXObject('Art', ref)),
    pdf.popGraphicsState(),
  );
}

/**
 * Draws a scene as vectors over whatever the page holds. `matrix` maps scene coordinates (y down)
 * to PDF user space (y up); `pdfPlacement` makes one for a box.
 */
export const drawSceneOnPage = async (doc, page, scene, matrix) =>
  drawOnPage(page, await embedScene(doc, scene), matrix);

/** An empty document that carries no dates or program names. */
export async function newPdf() {
  const { PDFDocument } = await import('pdf-lib');
  return PDFDocument.create({ updateMetadata: false });
}

/** A one-page PDF. `options` are those of `pageLayout`. */
export async function sceneToPdf(scene, options) {
  const doc = await newPdf();
  const { width, height, box } = pageLayout(scene, options);
  const page = doc.addPage([width, height]);
  await drawSceneOnPage(doc, page, scene, pdfPlacement(scene, box, height));
  return doc.save({ useObjectStreams: false });
}
