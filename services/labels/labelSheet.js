import { PAPERS, POINTS_PER_MM } from '../../constants/export';
import { AppError } from '../../utils/AppError';
import { codeScene } from '../../utils/codes/codeScene';
import { recentResults } from '../../utils/codes/recentResults';
import { BLACK } from '../../utils/colors/colors';
import { smallestPrintMm } from '../../utils/export/moduleAdvice';
import { pdfPlacement } from '../../utils/export/pageLayout';
import { labelsOnPage, labelsPerPage, pageCountOf, slotBox } from '../../utils/labels/labelGrid';
import { labelLayout } from '../../utils/labels/labelLayout';
import { compose, scaling, transformPoint } from '../../utils/scene/matrix';
import { backgroundNode, findCodes, fitScene, pathNode, rectPath } from '../../utils/scene/nodes';
import { checkpoint } from '../../utils/tasks';
import { drawSceneOnPage, newPdf } from '../export/sceneToPdf';
import { checkScene } from '../scanCheck/scanCheck';
import { captionOf, contentLine, labelParts, labelScene } from './labelScene';

const SLOT_EDGE = { color: '#D1D1D6', width: 0.6 };
const MAX_NAMED_PROBLEMS = 3;
const REMEMBERED_LOOKS = 500;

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

/** The first page, with the edge of every label drawn in. */
export async function firstPageScene(entries, sheet) {
  const { width, height } = PAPERS[sheet.paper];
  const slots = Array.from({ length: labelsPerPage(sheet.grid) }, (_, at) => slotBox(sheet, at));
  const edges = slots.map((box) => rectPath(box.x, box.y, box.width, box.height)).join('');
  const nodes = [backgroundNode(width, height, '#FFFFFF'), pathNode(edges, { stroke: SLOT_EDGE })];
  const labels = [];
  for (const { codeIndex, box } of labelsOnPage(sheet, entries.length, 0)) {
    labels[codeIndex] ??= await labelScene(entries[codeIndex], sheet);
    nodes.push(fitScene(labels[codeIndex], box));
  }
  return { width, height, nodes };
}

/** Every page as a PDF. Each code is stored once, and so is each letter of the captions. */
export async function labelsToPdf(entries, sheet, task) {
  const { drawRun } = await import('../pdf/embedFont');
  const { savePdf } = await import('../pdf/writing/savePdf');
  const doc = await newPdf();
  // Scaled to fit, a print would miss its labels.
  doc.catalog.getOrCreateViewerPreferences().setPrintScaling('None');
  const { width, height } = PAPERS[sheet.paper];
  const pageCount = pageCountOf(sheet, entries.length);
  const labels = [];
  for (let index = 0; index < pageCount; index += 1) {
    const page = doc.addPage([width * POINTS_PER_MM, height * POINTS_PER_MM]);
    await checkpoint(task, index / pageCount, `Page ${index + 1} of ${pageCount}`);
    for (const { codeIndex, box } of labelsOnPage(sheet, entries.length, index)) {
      await checkpoint(task);
      labels[codeIndex] ??= await labelParts(entries[codeIndex], sheet);
      const { artwork, runs } = labels[codeIndex];
      const matrix = compose(scaling(POINTS_PER_MM), pdfPlacement(artwork, box, height));
      await drawSceneOnPage(doc, page, artwork, matrix);
      for (const { run, size, ...start } of runs) {
        const [x, y] = transformPoint(matrix, [start.x, start.y]);
        drawRun(page, run, { x, y, size: size * POINTS_PER_MM, color: BLACK });
      }
    }
  }
  return savePdf(doc, task);
}

const recallCheck = recentResults(REMEMBERED_LOOKS);

/** Codes of one format, style and size scan alike, on any sheet, so one stands for them all. */
async function scanProblemsOf(scene) {
  const [{ format, style, width, height }] = findCodes(scene);
  const look = JSON.stringify([format, style, width, height]);
  const known = recallCheck(look, () => ({}));
  known.problems ??= (await checkScene(scene)).problems;
  return known.problems;
}

async function problemOf({ item, scene }, { grid, caption }) {
  const isCaptioned = captionOf(item, caption) !== undefined;
  const { codeBox } = labelLayout(grid, scene, isCaptioned);
  const scale = Math.min(codeBox.width / scene.width, codeBox.height / scene.height);
  if (Math.max(scene.width, scene.height) * scale < smallestPrintMm(scene)) {
    const remedy = isCaptioned ? ', or no caption' : '';
    return `Too fine to scan at this size. Choose larger labels${remedy}.`;
  }
  return (await scanProblemsOf(scene))[0];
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
