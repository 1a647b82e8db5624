import { GIFEncoder } from 'gifenc';
import { colorsOf } from './gifColors';
import { createLookup } from './gifLookup';

const KEEP_PREVIOUS_FRAME = 1;

/** Browsers slow a frame that is shorter than this to a tenth of a second. */
const MIN_DELAY_MS = 20;

/** A frame starts with an 8-byte control block and a separator; its position comes next. */
const POSITION_OFFSET = 9;

/**
 * Writes a looping GIF one frame at a time. A frame holds only the pixels that changed, inside the
 * box around them. Frames are opaque RGBA pixels, all `width` × `height`.
 */
export function createGifWriter({ width, height, palette, frameDelay }) {
  const encoder = GIFEncoder();
  const patternOf = createLookup(palette);
  const unchanged = palette.colors.length;
  const table = [...palette.colors, [0, 0, 0]];
  // Fewer bits an index make every code shorter.
  const colorDepth = Math.ceil(Math.log2(table.length));
  const shown = new Uint8Array(width * height).fill(unchanged);
  const changes = new Uint8Array(width * height);
  let previous = new Int32Array(width * height);
  let frameCount = 0;

  /** Fills `changes` and returns the box around them. An interpreter spends its time here. */
  function findChanges(colors, before) {
    const box = { left: width, top: height, right: -1, bottom: -1 };
    let color = 0;
    let pattern = 0;
    changes.fill(unchanged);
    for (let y = 0; y < height; y += 1) {
      const start = y * width;
      const end = start + width;
      let first = -1;
      let last = -1;
      for (let at = start; at < end; at += 1) {
        if (colors[at] === before[at]) continue;
        if (colors[at] !== color) {
          color = colors[at];
          pattern = patternOf(color);
        }
        const index = (pattern >> ((y & 1) * 16 + ((at - start) & 1) * 8)) & 255;
        if (index === shown[at]) continue;
        shown[at] = index;
        changes[at] = index;
        if (first < 0) first = at;
        last = at;
      }
      if (first < 0) continue;
      box.left = Math.min(box.left, first - start);
      box.right = Math.max(box.right, last - start);
      box.top = Math.min(box.top, y);
      box.bottom = y;
    }
    return box.bottom < 0 ? { left: 0, top: 0, right: 0, bottom: 0 } : box;
  }

  function cropChanges({ left, top, right, bottom }) {
    const [columns, rows] = [right - left + 1, bottom - top + 1];
    const indexes = new Uint8Array(columns * rows);
    for (let row = 0; row < rows; row += 1) {
      const start = (top + row) * width + left;
      indexes.set(changes.subarray(start, start + columns), row * columns);
    }
    return { indexes, columns, rows };
  }

  /** GIF counts hundredths of a second. Rounding each frame's end keeps the loop's length. */
  function nextDelay() {
    const endOf = (frames) => Math.round((frames * frameDelay) / 10) * 10;
    return Math.max(MIN_DELAY_MS, endOf(frameCount + 1) - endOf(frameCount));
  }

  function addFrame(pixels) {
    const colors = colorsOf(pixels);
    const box = findChanges(colors, previous);
    const { indexes, columns, rows } = cropChanges(box);
    const isFirst = frameCount === 0;
    const start = encoder.bytesView().length;
    encoder.writeFrame(indexes, columns, rows, {
      palette: isFirst ? table : null,
      colorDepth,
      delay: nextDelay(),
      dispose: KEEP_PREVIOUS_FRAME,
      transparent: !isFirst,
      transparentIndex: unchanged,
    });
    if (!isFirst) {
      // gifenc puts every frame at the corner.
      const view = new DataView(encoder.buffer, start + POSITION_OFFSET);
      view.setUint16(0, box.left, true);
      view.setUint16(2, box.top, true);
    }
    previous = colors;
    frameCount += 1;
  }

  function finish() {
    encoder.finish();
    return encoder.bytes();
  }

  return { addFrame, finish };
}
