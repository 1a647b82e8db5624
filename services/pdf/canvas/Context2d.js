import { IDENTITY, invert } from '../../../utils/scene/matrix';
import { DrawingState } from './DrawingState';
import { Path2D, rectangle, transformed } from './geometry';
import { Gradient, Pattern, drawWith } from './paints';

/** The part of CanvasRenderingContext2D that pdf.js uses, on React Native Skia's API. */
export class Context2d extends DrawingState {
  #scope;
  #currentPath = new Path2D();

  constructor(canvas, scope) {
    super();
    this.canvas = canvas;
    this.#scope = scope;
  }

  #draw(look, draw, state = this.state) {
    const target = this.canvas.edit();
    drawWith(this.#scope, target, state, look, (paint) => draw(target, paint));
  }

  #drawPath(look, path, fillRule, state) {
    const shape = this.#scope.path(path, fillRule);
    this.#draw(look, (target, paint) => target.drawPath(shape, paint), state);
  }

  beginPath() {
    this.#currentPath = new Path2D();
  }

  rect(...box) {
    this.#currentPath.addPath(rectangle(...box), this.getTransform());
  }

  closePath() {
    this.#currentPath.closePath();
  }

  fill(path = transformed(this.#currentPath, invert(this.state.matrix)), fillRule) {
    this.#drawPath('fill', path, fillRule);
    if (!path.flatParts) return;
    // A canvas leaves them blank. In a PDF they are the thinnest lines, as in a table.
    const hairline = { ...this.state, strokeStyle: this.fillStyle, lineWidth: 0, dashes: [] };
    this.#drawPath('stroke', path.flatParts, 'nonzero', hairline);
  }

  stroke(path) {
    this.#drawPath('stroke', path);
  }

  fillRect(...box) {
    this.#drawPath('fill', rectangle(...box));
  }

  clearRect(...box) {
    const erasing = { ...this.state, globalCompositeOperation: 'clear' };
    this.#drawPath('fill', rectangle(...box), 'nonzero', erasing);
  }

  clip(path, fillRule) {
    const target = this.canvas.edit();
    if (!this.state.hasOwnClip) target.save();
    this.state.hasOwnClip = true;
    const shape = this.#scope.path(transformed(path, this.state.matrix), fillRule);
    target.clipPath(shape, this.#scope.skia.ClipOp.Intersect, true);
  }

  dropClip() {
    this.canvas.edit().restore();
  }

  createLinearGradient(x0, y0, x1, y1) {
    return new Gradient([x0, y0], [x1, y1]);
  }

  createRadialGradient(x0, y0, radius0, x1, y1, radius1) {
    return new Gradient([x0, y0, radius0], [x1, y1, radius1]);
  }

  createPattern(canvas, repetition) {
    return new Pattern(this.#scope.own(canvas.copy()), repetition);
  }

  #drawPicture(image, from, to, state) {
    const { Skia, FilterMode, MipmapMode } = this.#scope.skia;
    const [source, box] = [Skia.XYWHRect(...from), Skia.XYWHRect(...to)];
    const filter = state.imageSmoothingEnabled ? FilterMode.Linear : FilterMode.Nearest;
    const draw = (target, paint) =>
      target.drawImageRectOptions(image, source, box, filter, MipmapMode.None, paint);
    this.#draw('image', draw, state);
  }

  /** `picture` is another canvas, or a JPEG from `ImageDecoder`. */
  drawImage(picture, ...place) {
    const whole = [0, 0, picture.width, picture.height];
    const from = place.length === 8 ? place.slice(0, 4) : whole;
    const to = place.length === 2 ? [...place, picture.width, picture.height] : place.slice(-4);
    const image = picture.jpeg ? this.#scope.encodedImage(picture.jpeg) : picture.view();
    this.#drawPicture(image, from, to, this.state);
    if (picture.jpeg) this.#scope.release(image);
  }

  createImageData(width, height) {
    return { width, height, data: new Uint8ClampedArray(width * height * 4) };
  }

  getImageData(x, y, width, height) {
    const { AlphaType, ColorType } = this.#scope.skia;
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const pixels = this.canvas.view().readPixels(x, y, info);
    return { width, height, data: new Uint8ClampedArray(pixels.buffer) };
  }

  putImageData(pixels, x, y) {
    const image = this.#scope.pixelImage(pixels);
    const size = [pixels.width, pixels.height];
    const replacing = { matrix: IDENTITY, globalAlpha: 1, globalCompositeOperation: 'src' };
    this.#drawPicture(image, [0, 0, ...size], [x, y, ...size], replacing);
    this.#scope.release(image);
  }

  // Text comes here only when the file does not embed its font.

  measureText(text) {
    return this.#scope.spareGlyphs.measure(this.font, text);
  }

  #drawText(look, text, x, y) {
    const draw = this.#scope.spareGlyphs.drawer(this.#scope, this.font, text, [x, y]);
    if (draw) this.#draw(look, draw);
  }

  fillText(text, x, y) {
    this.#drawText('fill', text, x, y);
  }

  strokeText(text, x, y) {
    this.#drawText('stroke', text, x, y);
  }
}
