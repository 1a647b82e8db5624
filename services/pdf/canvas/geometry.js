import { IDENTITY, compose, invert, scaling, translation } from '../../../utils/scene/matrix';

// The parts of the web's DOMMatrix and Path2D that pdf.js uses.

export const valuesOf = ({ a, b, c, d, e, f }) => [a, b, c, d, e, f];

/** A matrix as Skia takes it. */
export const toRows = (m) => [m[0], m[2], m[4], m[1], m[3], m[5], 0, 0, 1];

export class DOMMatrix {
  constructor(values = IDENTITY) {
    this.set(values);
  }

  set(values) {
    this.a = values[0];
    this.b = values[1];
    this.c = values[2];
    this.d = values[3];
    this.e = values[4];
    this.f = values[5];
    return this;
  }

  invertSelf() {
    return this.set(invert(valuesOf(this)));
  }

  multiplySelf(other) {
    return this.set(compose(valuesOf(this), valuesOf(other)));
  }

  preMultiplySelf(other) {
    return this.set(compose(valuesOf(other), valuesOf(this)));
  }

  translateSelf(x, y) {
    return this.set(compose(valuesOf(this), translation(x, y)));
  }

  scaleSelf(x, y) {
    return this.set(compose(valuesOf(this), scaling(x, y)));
  }

  translate(x, y) {
    return new DOMMatrix(valuesOf(this)).translateSelf(x, y);
  }

  scale(x, y) {
    return new DOMMatrix(valuesOf(this)).scaleSelf(x, y);
  }
}

// Skia's PathVerb.
const [MOVE, LINE, QUAD, CUBIC, CLOSE] = [0, 1, 2, 4, 5];

export class Path2D {
  /** As `Skia.Path.MakeFromCmds` takes them. */
  commands = [];

  /** The rectangles without width or height, which pdf.js gives as closed lines, if there are any. */
  flatParts;

  moveTo(x, y) {
    this.commands.push([MOVE, x, y]);
  }

  lineTo(x, y) {
    this.commands.push([this.commands.length > 0 ? LINE : MOVE, x, y]);
  }

  quadraticCurveTo(...points) {
    this.commands.push([QUAD, ...points]);
  }

  bezierCurveTo(...points) {
    this.commands.push([CUBIC, ...points]);
  }

  closePath() {
    const { commands } = this;
    const [from, to] = [commands[commands.length - 2], commands[commands.length - 1]];
    if (from?.[0] === MOVE && to[0] === LINE && (from[1] === to[1]) !== (from[2] === to[2])) {
      (this.flatParts ??= new Path2D()).commands.push(from, to);
    }
    commands.push([CLOSE]);
  }

  rect(x, y, width, height) {
    this.moveTo(x, y);
    this.lineTo(x + width, y);
    this.lineTo(x + width, y + height);
    this.lineTo(x, y + height);
    this.closePath();
  }

  addPath(path, { a, b, c, d, e, f }) {
    for (const command of path.commands) {
      const moved = [command[0]];
      for (let at = 1; at < command.length; at += 2) {
        const [x, y] = [command[at], command[at + 1]];
        moved.push(a * x + c * y + e, b * x + d * y + f);
      }
      this.commands.push(moved);
    }
  }
}

export function rectangle(x, y, width, height) {
  const path = new Path2D();
  path.rect(x, y, width, height);
  return path;
}

export function transformed(path, matrix) {
  const result = new Path2D();
  result.addPath(path, new DOMMatrix(matrix));
  return result;
}
