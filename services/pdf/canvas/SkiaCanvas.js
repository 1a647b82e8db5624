import { AppError } from '../../../utils/AppError';
import { Context2d } from './Context2d';

/** What pdf.js takes for a canvas element. */
export class SkiaCanvas {
  #scope;
  #surface;
  #target;
  #context;
  #snapshot;

  constructor(scope, width, height) {
    this.#scope = scope;
    this.width = width;
    this.height = height;
    const surface = scope.skia.Skia.Surface.Make(width, height);
    if (!surface) throw new AppError('too-large', 'A picture on this page is too large to draw');
    this.#surface = scope.own(surface);
    this.#target = surface.getCanvas();
    this.#target.clear(scope.color('transparent'));
    this.#context = new Context2d(this, scope);
  }

  getContext() {
    return this.#context;
  }

  /** The Skia canvas, to draw on. */
  edit() {
    if (this.#snapshot) this.#scope.release(this.#snapshot);
    this.#snapshot = undefined;
    return this.#target;
  }

  /** The pixels as a Skia image, good until the next `edit`. */
  view() {
    return (this.#snapshot ??= this.#scope.own(this.copy()));
  }

  /** The pixels as a Skia image for the caller to dispose of. */
  copy() {
    this.#surface.flush();
    return this.#surface.makeImageSnapshot();
  }

  release() {
    this.edit();
    this.#scope.release(this.#surface);
  }
}

/** pdf.js makes one for each document. Its `scope` is set while a page is drawn. */
export class SkiaCanvasFactory {
  create(width, height) {
    const canvas = new SkiaCanvas(this.scope, width, height);
    return { canvas, context: canvas.getContext() };
  }

  reset(entry, width, height) {
    this.destroy(entry);
    Object.assign(entry, this.create(width, height));
  }

  destroy({ canvas }) {
    canvas.release();
  }

  getNoAlphaContext(canvas) {
    return canvas.getContext();
  }
}
