import { MIN_REGION_SIDE, STAMP } from '../../constants/pdf';
import { fitScene, imageNode } from '../scene/nodes';
import { regionIn } from './pageBoxes';

// A placement is a stamp's centre and width, as shares of the page: { x, y, width }. It outlives a
// change of page or stamp; `stampRegion` fits it to the ones at hand.

export const FIRST_PLACEMENT = { x: 0.5, y: 0.5, width: STAMP.startWidth };

/** Each is how far across and down the free space a stamp goes. */
export const POSITIONS = {
  'Top left': [0, 0],
  'Top right': [1, 0],
  Centre: [0.5, 0.5],
  'Bottom left': [0, 1],
  'Bottom right': [1, 1],
};

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

const tallness = (page, scene) => (scene.height / scene.width) * (page.width / page.height);

/** The region that a stamp covers: its own shape, and wholly on the page. */
export function stampRegion(placement, page, scene) {
  const width = Math.min(Math.max(placement.width, STAMP.minWidth), 1, 1 / tallness(page, scene));
  const height = width * tallness(page, scene);
  return {
    x: clamp(placement.x - width / 2, 0, 1 - width),
    y: clamp(placement.y - height / 2, 0, 1 - height),
    width,
    height,
  };
}

export const placementOf = ({ x, y, width, height }) => ({
  x: x + width / 2,
  y: y + height / 2,
  width,
});

export function sentTo([across, down], { width, height }, page) {
  const along = (share, size, margin) => margin + share * (1 - size - 2 * margin);
  const x = along(across, width, STAMP.edgeMargin);
  const y = along(down, height, (STAMP.edgeMargin * page.width) / page.height);
  return placementOf({ x, y, width, height });
}

/** Grown or shrunk from its top left corner, so that its bottom right corner nears a point. */
export function resizedTo({ x, y }, region) {
  const shape = region.height / region.width;
  const wanted = (x - region.x + (y - region.y) * shape) / (1 + shape * shape);
  const width = clamp(wanted, STAMP.minWidth, Math.min(1 - region.x, (1 - region.y) / shape));
  return placementOf({ ...region, width, height: width * shape });
}

export const holds = (region, { x, y }) =>
  x >= region.x && x <= region.x + region.width && y >= region.y && y <= region.y + region.height;

/** The region between two corners, within the page, or undefined when it is only a tap. */
export function regionBetween(from, to) {
  const span = (axis) => [from[axis], to[axis]].map((v) => clamp(v, 0, 1)).sort((a, b) => a - b);
  const [[left, right], [top, bottom]] = [span('x'), span('y')];
  const region = { x: left, y: top, width: right - left, height: bottom - top };
  return Math.min(region.width, region.height) < MIN_REGION_SIDE ? undefined : region;
}

/** A picture with a scene in a region of it, as a scene. */
export const stampedPicture = ({ location, width, height }, region, scene) => ({
  width,
  height,
  nodes: [
    imageNode(location, { width, height }),
    fitScene(scene, regionIn({ width, height }, region)),
  ],
});
