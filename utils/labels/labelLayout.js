import { CAPTION_LINE_HEIGHT, CAPTION_SIZE, LABEL_PADDING } from '../../constants/labels';
import { clamp } from '../canvas/geometry';

/** A caption goes beside its code when it gets at least this many ems there. */
const MIN_SIDE_CAPTION_EMS = 6.5;
const MAX_SIDE_CAPTION_LINES = 4;

/** A caption under its code takes a second line only on a label this many lines high. */
const TWO_LINES_FROM = 8;

/**
 * Where a code and its caption go on a label, in millimetres: `{ codeBox, caption? }`, where
 * `caption` is `{ box, size, align, maxLines }`.
 */
export function labelLayout(label, code, hasCaption) {
  const shortSide = Math.min(label.width, label.height);
  const pad = Math.min(shortSide * LABEL_PADDING.share, LABEL_PADDING.maxMm);
  const inner = { x: pad, y: pad, width: label.width - 2 * pad, height: label.height - 2 * pad };
  if (!hasCaption) return { codeBox: inner };

  const size = clamp(shortSide * CAPTION_SIZE.share, CAPTION_SIZE.minMm, CAPTION_SIZE.maxMm);
  const line = size * CAPTION_LINE_HEIGHT;
  const linesHigh = Math.floor(inner.height / line);
  const codeWidth = (inner.height * code.width) / code.height;
  const roomBeside = inner.width - codeWidth;

  if (roomBeside >= size * MIN_SIDE_CAPTION_EMS) {
    const box = { ...inner, x: pad + codeWidth, width: roomBeside };
    const maxLines = Math.min(linesHigh, MAX_SIDE_CAPTION_LINES);
    return {
      codeBox: { ...inner, width: codeWidth },
      caption: { box, size, align: 'left', maxLines },
    };
  }

  const maxLines = linesHigh >= TWO_LINES_FROM ? 2 : 1;
  const captionHeight = maxLines * line;
  const codeHeight = Math.min(
    inner.height - captionHeight,
    (inner.width * code.height) / code.width,
  );
  const top = pad + (inner.height - codeHeight - captionHeight) / 2;
  const box = { ...inner, y: top + codeHeight, height: captionHeight };
  return {
    codeBox: { ...inner, y: top, height: codeHeight },
    caption: { box, size, align: 'center', maxLines },
  };
}
