import { GIF_SECONDS_PER_MEGAPIXEL, PAPERS, POINTS_PER_MM } from '../../constants/export';
import { chequers } from '../scene/chequers';
import { backgroundNode, fitScene, pathNode, rectPath } from '../scene/nodes';
import { countOf } from '../words';
import { isOnPaper } from './exportForm';
import { EXPORT_FORMATS } from './exportFormats';
import { exportScene } from './exportScene';
import { sidesText } from './lengths';
import { pageLayout } from './pageLayout';
import { pixelSize } from './pixelGrid';

/** White paper that hides whatever hangs over the box, as the PDF cuts it off. */
function onPaper(scene, { width, height, box }) {
  const surround = rectPath(0, 0, width, height) + rectPath(box.x, box.y, box.width, box.height);
  const nodes = [
    backgroundNode(width, height, '#FFFFFF'),
    fitScene(scene, box),
    pathNode(surround, { fill: '#FFFFFF', fillRule: 'evenodd' }),
  ];
  return { width, height, nodes };
}

/** What the file will look like: on its paper, or on chequers where it is transparent. */
export function previewScene(scene, options) {
  const exported = exportScene(scene, options);
  if (isOnPaper(options)) return onPaper(exported, pageLayout(exported, options));
  if (!options.transparent || !EXPORT_FORMATS[options.format].canBeTransparent) return exported;
  return { ...exported, nodes: [...chequers(exported), ...exported.nodes] };
}

/** The measurements of the file, in a line. */
export function exportSummary(scene, options, { frames, frameDelay }) {
  if (options.format === 'pdf') {
    const { box } = pageLayout(scene, options);
    const mm = { width: box.width / POINTS_PER_MM, height: box.height / POINTS_PER_MM };
    const paper = isOnPaper(options) ? ` on ${PAPERS[options.page].label}` : ' page';
    return sidesText(mm, options.unit) + paper;
  }
  const { width, height } = pixelSize(scene, options.size);
  const sides = `${width} × ${height} px`;
  if (!EXPORT_FORMATS[options.format].isAnimated) return sides;
  return `${sides} · ${countOf(frames, 'frame')} · ${((frames * frameDelay) / 1000).toFixed(1)} s`;
}

/** How long a GIF takes to make, once it is larger than the usual size. */
export function gifEstimate(scene, { format, size }, { frames }) {
  const { isAnimated, initialSize } = EXPORT_FORMATS[format];
  if (!isAnimated || size <= initialSize) return undefined;
  const { width, height } = pixelSize(scene, size);
  const seconds = Math.ceil(((width * height * frames) / 1e6) * GIF_SECONDS_PER_MEGAPIXEL);
  const time =
    seconds < 90 ? countOf(seconds, 'second') : countOf(Math.round(seconds / 60), 'minute');
  return `At this size the GIF takes about ${time} to make.`;
}
