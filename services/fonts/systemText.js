import { fromByteArray } from 'base64-js';
import { SYSTEM_TEXT } from '../../constants/fonts';
import { encodeImage, paintImage, withImage } from '../pixels/pixels';
import { loadSkia } from '../pixels/skia';

const ONE_LINE = 1e6;

// Given no fonts of its own, a Skia paragraph falls back through all of the system's.
async function withParagraph({ text, bold, color = '#000000', size }, work) {
  const { Skia, FontWeight } = await loadSkia();
  const fontStyle = { weight: bold ? FontWeight.Bold : FontWeight.Normal };
  const paragraph = Skia.ParagraphBuilder.Make({})
    .pushStyle({ color: Skia.Color(color), fontSize: size, fontStyle })
    .addText(text)
    .build();
  try {
    paragraph.layout(ONE_LINE);
    return await work(paragraph);
  } finally {
    paragraph.dispose();
  }
}

/** The width in ems of text in the system's fonts. */
export function measureSystemText(text, bold) {
  const size = SYSTEM_TEXT.pixelsPerEm;
  return withParagraph({ text, bold, size }, (paragraph) => paragraph.getLongestLine() / size);
}

/** A PNG data URI of text in the system's fonts. Lengths are in pixels. */
export const drawSystemText = ({ width, height, baseline, ...style }) =>
  withParagraph(style, async (paragraph) => {
    const top = baseline - paragraph.getLineMetrics()[0].baseline;
    const picture = paintImage(width, height, (canvas) => paragraph.paint(canvas, 0, top));
    const bytes = await withImage(picture, (image) => encodeImage(image, 'png'));
    return `data:image/png;base64,${fromByteArray(bytes)}`;
  });
