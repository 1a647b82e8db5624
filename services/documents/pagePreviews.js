import { PAGE_THUMBNAIL_SIDE, SMALL_PHOTO_SIDE } from '../../constants/documents';
import { checkpoint } from '../../utils/tasks';
import { loadImage, withImage } from '../pixels/pixels';
import { resized } from './imageSteps';
import { asJpeg } from './pageFiles';
import { flattenPage } from './pagePixels';

const smallPhotos = new Map();
const previews = new Map();
let lastThumbnail = Promise.resolve();

async function remembered(memory, key, make) {
  if (!memory.has(key)) memory.set(key, await make());
  return memory.get(key);
}

/** The same page in a small copy of its photo, so that turning or filtering it decodes little. */
async function onSmallPhoto(page) {
  const { uri, width, height } = await remembered(smallPhotos, page.imageUri, () =>
    asJpeg(withImage(loadImage(page.imageUri), (photo) => resized(photo, SMALL_PHOTO_SIDE))),
  );
  const corners = page.corners.map(([x, y]) => [
    (x * width) / page.width,
    (y * height) / page.height,
  ]);
  return { ...page, imageUri: uri, width, height, corners };
}

/**
 * The location of a picture of the finished page, at most `side` long. Thumbnails wait their turn,
 * and one whose task is cancelled by then is not drawn.
 */
export function pagePreview(page, side, task) {
  const isThumbnail = side <= PAGE_THUMBNAIL_SIDE;
  const draw = async () => {
    await checkpoint(task);
    return (await asJpeg(flattenPage(isThumbnail ? await onSmallPhoto(page) : page, side))).uri;
  };
  const drawInTurn = () => (lastThumbnail = lastThumbnail.then(draw, draw));
  const key = String([page.imageUri, page.corners, page.filter, side]);
  return remembered(previews, key, isThumbnail ? drawInTurn : draw);
}
