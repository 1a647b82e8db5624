import { PAGE_PICTURE } from '../../constants/pdf';
import { compose, transformPoint } from '../scene/matrix';
import { fitScene } from '../scene/nodes';

// A region is { x, y, width, height } in shares of a page as it is viewed, from its top left.

export const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 1 };

const LETTER = [0, 0, 612, 792];

export const regionIn = (page, { x, y, width, height }) => ({
  x: x * page.width,
  y: y * page.height,
  width: width * page.width,
  height: height * page.height,
});

/** The scale and pixel box that draw a region of a page, given in points, at `size`. */
export function pictureSize(page, region, size) {
  const box = regionIn(page, region);
  const longSide = Math.max(box.width, box.height);
  const wanted = size.width / box.width || size.longSide / longSide || size.dotsPerInch / 72;
  const scale = Math.min(wanted, PAGE_PICTURE.maxSide / longSide);
  const pixels = (length) => Math.max(1, Math.round(length * scale));
  const corner = { x: box.x * scale, y: box.y * scale };
  return { scale, ...corner, width: pixels(box.width), height: pixels(box.height) };
}

const hasArea = ([left, bottom, right, top]) => right > left && top > bottom;

const ordered = ([x0, y0, x1, y1]) => [
  Math.min(x0, x1),
  Math.min(y0, y1),
  Math.max(x0, x1),
  Math.max(y0, y1),
];

const shared = (one, other) =>
  ordered(one).map((edge, i) => (i < 2 ? Math.max : Math.min)(edge, ordered(other)[i]));

/** Whether two PDF rectangles, each given by opposite corners, have any area in common. */
export const overlaps = (one, other) => hasArea(shared(one, other));

/** What viewers show of a page: its crop box within its media box, as [left, bottom, right, top]. */
export function visibleBox(mediaBox, cropBox) {
  const media = hasArea(ordered(mediaBox)) ? ordered(mediaBox) : LETTER;
  return overlaps(cropBox, media) ? shared(cropBox, media) : media;
}

/** From a scene to PDF space, so that it is viewed upright and fitted into a region of the page. */
export function stampMatrix({ box: [left, bottom, right, top], rotate }, region, scene) {
  const turns = rotate % 90 === 0 ? (((rotate / 90) % 4) + 4) % 4 : 0;
  const fromView = [
    [1, 0, 0, -1, left, top],
    [0, 1, 1, 0, left, bottom],
    [-1, 0, 0, 1, right, bottom],
    [0, -1, -1, 0, right, top],
  ][turns];
  const sides = [right - left, top - bottom];
  const [width, height] = turns % 2 === 0 ? sides : sides.reverse();
  return compose(fromView, fitScene(scene, regionIn({ width, height }, region)).matrix);
}

/** The PDF rectangle that a scene fills under its `stampMatrix`. */
export const stampBox = (matrix, { width, height }) =>
  ordered([...transformPoint(matrix, [0, 0]), ...transformPoint(matrix, [width, height])]);

export const shareOf = (page, { x, y }) => ({ x: x / page.width, y: y / page.height });
