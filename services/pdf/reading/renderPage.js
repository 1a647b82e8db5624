import { checkpoint } from '../../../utils/tasks';
import { loadSkia } from '../../pixels/skia';
import { SkiaScope } from '../canvas/SkiaScope';

async function paint(page, canvas, viewport, task) {
  const drawing = page.render({ canvas, viewport });
  let stop;
  drawing.onContinue = (next) =>
    checkpoint(task).then(next, (error) => {
      stop = error;
      drawing.cancel();
    });
  await drawing.promise.catch((error) => Promise.reject(stop ?? error));
}

/** A pdf.js page through `viewport`, as a Skia image of `width` × `height` px. */
export async function renderPage(page, { factory, spareGlyphs, viewport, width, height }, task) {
  const skia = await loadSkia();
  for (;;) {
    factory.scope = new SkiaScope(skia, spareGlyphs);
    try {
      const { canvas } = factory.create(width, height);
      await paint(page, canvas, viewport, task);
      if (!(await spareGlyphs.loadWanted(task))) return canvas.copy();
    } finally {
      factory.scope.dispose();
    }
  }
}
