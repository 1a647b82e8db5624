import { SYSTEM_TEXT } from '../../constants/fonts';
import { imageNode } from '../../utils/scene/nodes';
import { drawSystemText } from './systemText';

/** A run that no bundled font has, as an image node whose baseline starts at (x, y). */
export async function systemTextNode(run, { x, y, size, color, bold }) {
  const { pixelsPerEm, maxPixels, ascent, height } = SYSTEM_TEXT;
  const em = Math.min(pixelsPerEm, maxPixels / run.width);
  const pixels = { width: Math.max(1, Math.ceil(run.width * em)), height: Math.ceil(height * em) };
  const source = await drawSystemText({
    ...pixels,
    text: run.text,
    color,
    bold,
    size: em,
    baseline: ascent * em,
  });
  return imageNode(source, {
    x,
    y: y - ascent * size,
    width: (pixels.width / em) * size,
    height: (pixels.height / em) * size,
  });
}
