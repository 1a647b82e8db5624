import { PAPERS, POINTS_PER_MM, PRINT_SIZE_MM } from '../../constants/export';

const longSideOf = ({ width, height }) => Math.max(width, height);

const turned = ({ width, height }) => ({ width: height, height: width });

/** The long side, in millimetres, of the largest copy of the scene that the paper holds. */
function roomOn(paper, scene) {
  const margins = 2 * PRINT_SIZE_MM.pageMargin;
  const scale = Math.min(
    (paper.width - margins) / scene.width,
    (paper.height - margins) / scene.height,
  );
  return longSideOf(scene) * scale;
}

export const largestPrintMm = (scene, page) =>
  Math.max(roomOn(PAPERS[page], scene), roomOn(turned(PAPERS[page]), scene));

/**
 * The PDF page and the scene's `box` on it, in points from the top left. A fitted page has one
 * point for each pixel of `size`. Paper is turned sideways only when the print needs the room.
 */
export function pageLayout(scene, { page = 'fit', size, printMm }) {
  const scale = (page === 'fit' ? size : printMm * POINTS_PER_MM) / longSideOf(scene);
  const print = { width: scene.width * scale, height: scene.height * scale };
  if (page === 'fit') return { ...print, box: { x: 0, y: 0, ...print } };

  const paper = printMm <= roomOn(PAPERS[page], scene) + 1e-6 ? PAPERS[page] : turned(PAPERS[page]);
  const [width, height] = [paper.width * POINTS_PER_MM, paper.height * POINTS_PER_MM];
  const corner = { x: (width - print.width) / 2, y: (height - print.height) / 2 };
  return { width, height, box: { ...corner, ...print } };
}

/** From a scene to PDF space, where y grows upwards, fitted and centred in a box on the page. */
export function pdfPlacement(scene, { x, y, width, height }, pageHeight) {
  const scale = Math.min(width / scene.width, height / scene.height);
  const left = x + (width - scene.width * scale) / 2;
  const top = y + (height - scene.height * scale) / 2;
  return [scale, 0, 0, -scale, left, pageHeight - top];
}
