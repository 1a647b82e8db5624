import { CANVAS_PRESETS } from '../../constants/designer';
import { canvasScene } from './canvasScene';

/** A canvas of a paper's size prints at that size, either way up. Any other fills the page. */
const printMmOf = ({ width, height }) =>
  CANVAS_PRESETS.find(
    (preset) =>
      (preset.width === width && preset.height === height) ||
      (preset.width === height && preset.height === width),
  )?.printMm ?? Infinity;

/** A design as the Export sheet takes it. */
export const designSubject = (name, canvas) => ({
  name,
  sceneAt: (frame) => canvasScene(canvas, frame),
  frames: canvas.frames,
  frameDelay: canvas.frameDelay,
  printMm: printMmOf(canvas),
});
