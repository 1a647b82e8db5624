import { INVOICE_PAGE } from '../../constants/invoices';
import { WHITE } from '../../utils/colors/colors';
import { translation } from '../../utils/scene/matrix';
import { backgroundNode, groupNode, pathNode } from '../../utils/scene/nodes';
import { runPath } from '../../utils/typesetting/glyphPaths';
import { systemTextNode } from '../fonts/systemTextNode';

/** Each run of text on a page, with where and how it is drawn. */
const placedRuns = (page) =>
  page.marks
    .filter((mark) => mark.line)
    .flatMap(({ line, x, ...look }) =>
      line.runs.map((run) => ({ run, x: x + run.x * look.size, ...look })),
    );

/** The runs that a bundled font can draw. */
export const fontRuns = (page) => placedRuns(page).filter(({ run }) => run.face);

/** A page without its `fontRuns`: rules, fills, logo, code, and text that only the system can draw. */
export async function artworkScene(page) {
  const { width, height } = INVOICE_PAGE;
  const nodes = page.marks
    .filter((mark) => mark.node)
    .map(({ node, y }) => groupNode([node], { matrix: translation(0, y) }));
  for (const { run, ...place } of placedRuns(page)) {
    if (!run.face) nodes.push(await systemTextNode(run, place));
  }
  return { width, height, nodes };
}

/** The whole page, for the preview. */
export async function pageScene(page) {
  const { width, height, nodes } = await artworkScene(page);
  const letters = fontRuns(page)
    .map(({ run, color, ...place }) => pathNode(runPath(run, place), { fill: color }))
    .filter((node) => node.d !== '');
  return { width, height, nodes: [backgroundNode(width, height, WHITE), ...nodes, ...letters] };
}
