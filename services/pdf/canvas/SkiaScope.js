/** The Skia objects that one page's drawing makes. They are shared, then disposed of together. */
export class SkiaScope {
  #owned = new Set();
  #paths = { nonzero: new Map(), evenodd: new Map() };
  #colors = new Map();

  constructor(skia, spareGlyphs) {
    this.skia = skia;
    this.spareGlyphs = spareGlyphs;
  }

  own(object) {
    this.#owned.add(object);
    return object;
  }

  release(object) {
    if (this.#owned.delete(object)) object.dispose();
  }

  color(css) {
    if (!this.#colors.has(css)) this.#colors.set(css, this.skia.Skia.Color(css));
    return this.#colors.get(css);
  }

  /** A Path2D as a Skia path. A glyph is one Path2D however often it is drawn. */
  path(path2d, fillRule = 'nonzero') {
    const paths = this.#paths[fillRule];
    if (!paths.has(path2d)) paths.set(path2d, this.own(this.#newPath(path2d, fillRule)));
    return paths.get(path2d);
  }

  #newPath({ commands }, fillRule) {
    const { Skia, FillType } = this.skia;
    const path = commands.length > 0 ? Skia.Path.MakeFromCmds(commands) : Skia.Path.Make();
    if (fillRule === 'nonzero') return path;
    const builder = this.own(Skia.PathBuilder.MakeFromPath(this.own(path)));
    builder.setFillType(FillType.EvenOdd);
    return builder.build();
  }

  /** `bytes` must fill its buffer: on phones Skia copies the buffer whole. */
  #imageFrom(bytes, make) {
    const data = this.skia.Skia.Data.fromBytes(bytes);
    const image = make(data);
    data.dispose();
    return this.own(image);
  }

  encodedImage(bytes) {
    return this.#imageFrom(bytes, (data) => this.skia.Skia.Image.MakeImageFromEncoded(data));
  }

  pixelImage({ width, height, data }) {
    const { Skia, AlphaType, ColorType } = this.skia;
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const bytes = new Uint8Array(data.buffer);
    return this.#imageFrom(bytes, (pixels) => Skia.Image.MakeImage(info, pixels, width * 4));
  }

  dispose() {
    this.#owned.forEach((object) => object.dispose());
    this.#owned.clear();
  }
}
