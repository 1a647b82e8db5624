import { MAX_IMAGE_SIDE } from '../../constants/images';
import * as files from '../files/files';
import { newMediaPath } from '../files/media';
import { redrawImage } from './redrawImage';

// Other types may be transparent, which JPEG would turn black.
const PHOTO_TYPE = /jpe?g|hei[cf]/i;
const NEAR_LIMIT = 0.9;

/**
 * Android shrinks a picture while decoding only by halves, and never below the size asked for. A
 * 48 MP photo takes 192 MB on its way to 4096 px, and 48 MB on its way to 4000 px, which is half.
 */
function sideToDecode({ width, height }, maxSide) {
  let side = Math.max(width, height);
  while (side > maxSide) side /= 2;
  return side > NEAR_LIMIT * maxSide ? Math.floor(side) : maxSide;
}

/**
 * Keeps a picked or photographed picture as media, and returns `{ uri, width, height }`. Drawing it
 * anew turns it upright and leaves its metadata, GPS included, behind.
 */
export async function importImage(picture, { maxSide = MAX_IMAGE_SIDE } = {}) {
  const isPhoto = PHOTO_TYPE.test(picture.mimeType ?? 'image/jpeg');
  const format = isPhoto ? 'jpeg' : 'png';
  const saved = await redrawImage(picture, format, sideToDecode(picture, maxSide));
  const path = newMediaPath(isPhoto ? 'jpg' : 'png');
  await files.move(saved.uri, path);
  return { uri: path, width: saved.width, height: saved.height };
}
