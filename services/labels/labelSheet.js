import { PAPERS, POINTS_PER_MM } from '../../constants/export';
import { AppError } from '../../utils/AppError';
import { codeScene } from '../../utils/codes/codeScene';
import { smallestPrintMm } from '../../utils/export/moduleAdvice';
import { pdfPlacement } from '../../utils/export/pageLayout';
import { labelsOnPage, labelsPerPage, pageCountOf, slotBox } from '../../utils/labels/labelGrid';
import { labelLayout } from '../../utils/labels/labelLayout';
import { compose, scaling } from '../../utils/scene/matrix';
import { backgroundNode, fitScene, pathNode, rectPath } from '../../utils/scene/nodes';
import { checkpoint } from '../../utils/tasks';
import { drawSceneOnPage, newPdf } from '../export/sceneToPdf';
import { checkScene } from '../scanCheck/scanCheck';
import { captionOf, contentLine, labelScene } from './labelScene';

const SLOT_EDGE = { color: '#D1D1D6', width: 0.6 };
const MAX_NAMED_PROBLEMS = 3;

const titleOf = ({ name, payload }) => `“${(name || contentLine(payload)).slice(0, 40)}”`;

/** `entries` are the codes that can be drawn, as `{ item, scene }`; `leftOut` says why the rest can't. */
export async function drawLabelCodes(items, task) {
  const [entries, leftOut] = [[], []];
  for (const item of items) {
    await checkpoint(task);
    try {
      entries.push({ item, scene: await codeScene(item) });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      leftOut.push(`${titleOf(item)}: ${error.message}`);
    }
  }
  return { entries, leftOut };
}

/** Calls `place(label, box)` for a page's labels. `labels` keeps the scenes between pages. */
async function placeLabels(entries, sheet, page, labels, place) {
  for (const { codeIndex, box } of labelsOnPage(sheet, entries.length, page)) {
    labels[codeIndex] ??= await labelScene(entries[codeIndex], sheet);
    await place(labels[codeIndex], box);
  }
}

/** The first page, with the edge of every label drawn in. */
export async function firstPageScene(entries, sheet) {
  const { width, height } = PAPERS[sheet.paper];
  const slots = Array.from({ length: labelsPerPage(sheet.grid) }, (_, at) => slotBox(sheet, at));
  const edges = slots.map((box) => rectPath(box.x, box.y, box.width, box.height)).join('');
  const nodes = [backgroundNode(width, height, '#FFFFFF'), pathNode(edges, { stroke: SLOT_EDGE })];
  await placeLabels(entries, sheet, 0, [], (label, box) => nodes.push(fitScene(label, box)));
  return { width, height, nodes };
}

/** Every page as a PDF. Each different label is stored once, however often it is printed. */
export async function labelsToPdf(entries, sheet, task) {
  const doc = await newPdf();
  // Scaled to fit, a print would miss its labels.
  doc.catalog.getOrCreateViewerPreferences().setPrintScaling('None');
  const { width, height } = PAPERS[sheet.paper];
  const pageCount = pageCountOf(sheet, entries.length);
  const labels = [];
  for (let index = 0; index < pageCount; index += 1) {
    const page = doc.addPage([width * POINTS_PER_MM, height * POINTS_PER_MM]);
    await checkpoint(task, index / pageCount, `Page ${index + 1} of ${pageCount}`);
    await placeLabels(entries, sheet, index, labels, async (label, box) => {
      await checkpoint(task);
      const matrix = compose(scaling(POINTS_PER_MM), pdfPlacement(label, box, height));
      await drawSceneOnPage(doc, page, label, matrix);
    });
  }
  return doc.save({ useObjectStreams: false });
}

// How a code scans does not depend on the sheet, so each is decoded once.
const scanProblems = new WeakMap();

async function problemOf({ item, scene }, { grid, caption }) {
  const isCaptioned = captionOf(item, caption) !== undefined;
  const { codeBox } = labelLayout(grid, scene, isCaptioned);
  const scale = Math.min(codeBox.width / scene.width, codeBox.height / scene.height);
  if (Math.max(scene.width, scene.height) * scale < smallestPrintMm(scene)) {
    const remedy = isCaptioned ? ', or no caption' : '';
    return `Too fine to scan at this size. Choose larger labels${remedy}.`;
  }
  if (!scanProblems.has(scene)) scanProblems.set(scene, (await checkScene(scene)).problems);
  return scanProblems.get(scene)[0];
}

/** The scan check of a sheet: `{ problems }`, naming the first few codes that may not scan. */
export async function checkLabels(entries, sheet, task) {
  const problems = [];
  for (const [index, entry] of entries.entries()) {
    await checkpoint(task, index / entries.length);
    const problem = await problemOf(entry, sheet);
    if (problem) problems.push(entries.length > 1 ? `${titleOf(entry.item)}: ${problem}` : problem);
  }
  const more = problems.length - MAX_NAMED_PROBLEMS;
  const named = problems.slice(0, MAX_NAMED_PROBLEMS);
  return { problems: more > 0 ? [...named, `And ${more} more.`] : named };
}
