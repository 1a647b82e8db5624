import { canvasScene } from './canvasScene';

/** A design as the Export sheet takes it. */
export const designSubject = (name, canvas) => ({
  name,
  sceneAt: (frame) => canvasScene(canvas, frame),
  frames: canvas.frames,
  frameDelay: canvas.frameDelay,
});
