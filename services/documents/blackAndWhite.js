import { paintImage, readPixels, withImage } from '../pixels/pixels';
import { fillWith, grayMatrix, redraw, resized, stretch, withoutPrint } from './imageSteps';

// The paper's own brightness is measured on a copy this small, where print is a few pixels thick.
const PAPER_MAP_SIDE = 480;
const PRINT_SHIFTS = [1, 3, 3];
const SAMPLE_EVERY = 97;
// An area darker than this share of the best-lit paper is ink or a picture, and not a shadow.
const DEEPEST_SHADOW = 0.5;
// As shares of the paper around a pixel. The ramp between them keeps letters smooth.
const BLACK_BELOW = 0.62;
const WHITE_ABOVE = 0.84;

function litPaperLevel({ data }) {
  const samples = [];
  for (let at = 0; at < data.length; at += 4 * SAMPLE_EVERY) samples.push(data[at]);
  return samples.sort((a, b) => a - b)[Math.floor(samples.length * 0.9)];
}

async function limitShadows(paper) {
  const level = Math.round(DEEPEST_SHADOW * litPaperLevel(await readPixels(paper)));
  return paintImage(paper.width(), paper.height(), (canvas, { Skia, BlendMode }) => {
    canvas.drawImage(paper, 0, 0);
    canvas.drawColor(Skia.Color(`rgb(${level}, ${level}, ${level})`), BlendMode.Lighten);
  });
}

/** Judges each pixel of a grey page against the paper around it, so a shadow does not turn black. */
export function blackAndWhite(gray) {
  const size = { width: gray.width(), height: gray.height() };
  const mapSide = Math.min(PAPER_MAP_SIDE, Math.max(size.width, size.height));
  const wiped = withImage(resized(gray, mapSide), (small) => withoutPrint(small, PRINT_SHIFTS));
  const paperMap = withImage(wiped, limitShadows);
  const evenlyLit = withImage(paperMap, (paper) =>
    paintImage(size.width, size.height, (canvas, skia) => {
      canvas.drawImage(gray, 0, 0);
      // Dodging by the inverse of the paper divides by the paper.
      fillWith(paper, canvas, skia, {
        matrix: stretch(size.width / paper.width(), size.height / paper.height()),
        colorMatrix: grayMatrix(-1, 1),
        blendMode: skia.BlendMode.ColorDodge,
      });
    }),
  );
  const gain = 1 / (WHITE_ABOVE - BLACK_BELOW);
  const colorMatrix = grayMatrix(gain, -gain * BLACK_BELOW);
  return withImage(evenlyLit, (image) =>
    redraw(image, size, { matrix: stretch(1, 1), colorMatrix }),
  );
}
