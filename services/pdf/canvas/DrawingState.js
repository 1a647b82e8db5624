import { IDENTITY, rotation } from '../../../utils/scene/matrix';
import { DOMMatrix, valuesOf } from './geometry';

const STYLES = {
  fillStyle: '#000000',
  strokeStyle: '#000000',
  globalAlpha: 1,
  globalCompositeOperation: 'source-over',
  lineWidth: 1,
  lineCap: 'butt',
  lineJoin: 'miter',
  miterLimit: 10,
  lineDashOffset: 0,
  imageSmoothingEnabled: true,
  font: '10px sans-serif',
};

/** The half of a 2D context that only remembers: styles, the matrix and their stack. */
export class DrawingState {
  state = { ...STYLES, matrix: IDENTITY, dashes: [], hasOwnClip: false };
  #stack = [];

  save() {
    this.#stack.push(this.state);
    this.state = { ...this.state, hasOwnClip: false };
  }

  restore() {
    if (this.#stack.length === 0) return;
    if (this.state.hasOwnClip) this.dropClip();
    this.state = this.#stack.pop();
  }

  // pdf.js replaces these methods to mirror one context in another, so none may call another.
  #multiply(a, b, c, d, e, f) {
    const m = this.state.matrix;
    this.state.matrix = [
      m[0] * a + m[2] * b,
      m[1] * a + m[3] * b,
      m[0] * c + m[2] * d,
      m[1] * c + m[3] * d,
      m[0] * e + m[2] * f + m[4],
      m[1] * e + m[3] * f + m[5],
    ];
  }

  transform(a, b, c, d, e, f) {
    this.#multiply(a, b, c, d, e, f);
  }

  translate(x, y) {
    this.#multiply(1, 0, 0, 1, x, y);
  }

  scale(x, y) {
    this.#multiply(x, 0, 0, y, 0, 0);
  }

  rotate(radians) {
    this.#multiply(...rotation((radians * 180) / Math.PI));
  }

  setTransform(...values) {
    this.state.matrix = values.length === 1 ? valuesOf(values[0]) : values;
  }

  getTransform() {
    return new DOMMatrix(this.state.matrix);
  }

  setLineDash(dashes) {
    this.state.dashes = Array.from(dashes);
  }

  getLineDash() {
    return this.state.dashes;
  }
}

for (const name of Object.keys(STYLES)) {
  Object.defineProperty(DrawingState.prototype, name, {
    get() {
      return this.state[name];
    },
    set(value) {
      this.state[name] = value;
    },
  });
}
