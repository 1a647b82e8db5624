import { checkpoint } from '../../../utils/tasks';
import { runPath } from '../../../utils/typesetting/glyphPaths';
import { readBytes } from '../../files/files';
import { shapeLine } from '../../fonts/shapeLine';
import { systemTextNode } from '../../fonts/systemTextNode';
import { toRows } from './geometry';

/** `narrowing` brings each near the widths of Times, Courier or Arial, which pages are set for. */
const STAND_INS = {
  serif: { font: 'lora', narrowing: 0.86 },
  monospace: { font: 'roboto-mono', narrowing: 1 },
  'sans-serif': { font: 'inter', narrowing: 0.93 },
};

const ITALIC_SLANT = 0.2;
const EM = 1000;

// pdf.js draws this letter to learn whether it may squeeze a glyph into its place.
const PROBE = ['10px sans-serif', 'I'];

const parseFont = (css) => ({
  ...(STAND_INS[/[\w-]+$/.exec(css)?.[0]] ?? STAND_INS['sans-serif']),
  bold: /^\S+ (bold|900) /.test(css),
  italic: css.startsWith('italic'),
  size: Number(/([\d.]+)px/.exec(css)[1]),
});

async function loadGlyph({ text, font, bold, narrowing }) {
  const { width, runs } = await shapeLine(text, { font, bold });
  const [run] = runs;
  const place = { x: 0, y: 0, size: EM };
  if (!(width > 0) || text.trim() === '') return { width };
  if (run.face) return { width: width * narrowing, narrowing, d: runPath(run, place) };
  const { source, ...box } = await systemTextNode(run, { ...place, color: '#000000', bold });
  return { width, narrowing: 1, box, png: new Uint8Array(await readBytes(source)) };
}

function drawPicture(scope, target, paint, { png, box }) {
  const { Skia, BlendMode, FilterMode, MipmapMode } = scope.skia;
  const image = scope.encodedImage(png);
  const ink = paint.getColor().map((value, channel) => (channel === 3 ? 1 : value));
  paint.setColorFilter(scope.own(Skia.ColorFilter.MakeBlend(ink, BlendMode.SrcIn)));
  // Not drawImageRect, which ignores mipmaps and would leave small glyphs ragged.
  target.concat(
    toRows([box.width / image.width(), 0, 0, box.height / image.height(), box.x, box.y]),
  );
  target.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  scope.release(image);
}

/**
 * Stands in for fonts that a file does not embed, with bundled outlines or else the system's glyphs.
 * Drawing cannot wait, so a glyph not yet loaded is noted, and the page is drawn again once it is.
 */
export class SpareGlyphs {
  #glyphs = new Map();
  #wanted = new Map();
  #fonts = new Map();

  #find(css, text) {
    if (!this.#fonts.has(css)) this.#fonts.set(css, parseFont(css));
    const style = this.#fonts.get(css);
    const key = `${style.font} ${style.bold} ${text}`;
    const glyph = this.#glyphs.get(key);
    if (!glyph) this.#wanted.set(key, { ...style, text });
    return { style, glyph };
  }

  /** Loads what the last drawing lacked. Resolves to whether there was any. */
  async loadWanted(task) {
    if (this.#wanted.size === 0) return false;
    this.#find(...PROBE);
    for (const [key, wanted] of this.#wanted) {
      await checkpoint(task);
      this.#glyphs.set(key, await loadGlyph(wanted));
    }
    this.#wanted.clear();
    return true;
  }

  measure(css, text) {
    const { style, glyph } = this.#find(css, text);
    return {
      width: (glyph?.width ?? 0) * style.size,
      actualBoundingBoxAscent: 0.75 * style.size,
      actualBoundingBoxDescent: 0,
    };
  }

  /** A function of `(target, paint)` that draws the glyph, or undefined if there is none to draw. */
  drawer(scope, css, text, [x, y]) {
    const { style, glyph } = this.#find(css, text);
    if (!glyph?.d && !glyph?.png) return undefined;
    const scale = style.size / EM;
    return (target, paint) => {
      target.concat(
        toRows([scale * glyph.narrowing, 0, style.italic ? -ITALIC_SLANT * scale : 0, scale, x, y]),
      );
      if (glyph.png) return drawPicture(scope, target, paint, glyph);
      const path = scope.own(scope.skia.Skia.Path.MakeFromSVGString(glyph.d));
      paint.setStrokeWidth(paint.getStrokeWidth() / scale);
      target.drawPath(path, paint);
      return scope.release(path);
    };
  }
}
