import { CAPTURE_MAX_BYTES } from '../../constants/export';
import { walkNodes } from '../scene/nodes';

/** The drawing, view-shot's copy of it, and that copy decoded for the check. */
const BITMAPS_A_CAPTURE = 3;

const BLOCK = 16;
const MAX_BLOCK_DIFFERENCE = 24;

/** On Android each translucent group takes one more bitmap of the whole size. */
export function fitsCaptureMemory({ width, height, nodes }) {
  let bitmaps = BITMAPS_A_CAPTURE;
  walkNodes(nodes, (node) => (bitmaps += node.kind === 'group' && node.opacity < 1 ? 1 : 0));
  return width * height * 4 * bitmaps <= CAPTURE_MAX_BYTES;
}

function blockDifference(first, second, left, top, channel) {
  const { width, height } = first;
  const [right, bottom] = [Math.min(left + BLOCK, width), Math.min(top + BLOCK, height)];
  let sum = 0;
  for (let y = top; y < bottom; y += 1) {
    for (let at = (y * width + left) * 4 + channel; at < (y * width + right) * 4; at += 4) {
      sum += first.data[at] - second.data[at];
    }
  }
  return Math.abs(sum) / BLOCK ** 2;
}

/** Whether two thumbnails have the same average colour in every block, however edges are smoothed. */
export function looksAlike(first, second) {
  for (let top = 0; top < first.height; top += BLOCK) {
    for (let left = 0; left < first.width; left += BLOCK) {
      const differs = (channel) =>
        blockDifference(first, second, left, top, channel) > MAX_BLOCK_DIFFERENCE;
      if ([0, 1, 2].some(differs)) return false;
    }
  }
  return true;
}
