import { MAX_FRAMES } from '../../constants/designer';
import { layersNearCodes } from '../../utils/canvas/nearCodes';
import { recentResults } from '../../utils/codes/recentResults';
import { checkpoint } from '../../utils/tasks';
import { checkScene } from '../scanCheck/scanCheck';
import { canvasScene } from './canvasScene';
import { withSmallPhotos } from './smallPhotos';

// An edit away from the codes leaves what is checked the same, and needs no new decoding.
const recall = recentResults(2 * MAX_FRAMES);

async function checkFrame(canvas, frame) {
  const known = recall(JSON.stringify([canvas, frame]), () => ({}));
  known.verdict ??= await checkScene(await canvasScene(await withSmallPhotos(canvas), frame));
  return known.verdict;
}

/**
 * The scan check of a whole design, at every frame in which something moves near a code. Resolves
 * to `{ scans, problems }`.
 */
export async function checkDesign(canvas, task) {
  for (let frame = 0; frame < canvas.frames; frame += 1) {
    const layers = layersNearCodes(canvas, frame);
    if (frame > 0 && !layers.some((layer) => layer.motion)) continue;
    await checkpoint(task);
    const { scans, problems } = await checkFrame({ ...canvas, layers }, frame);
    const when = frame > 0 ? `In frame ${frame + 1}: ` : '';
    if (!scans) return { scans, problems: problems.map((problem) => when + problem) };
  }
  return { scans: true, problems: [] };
}
