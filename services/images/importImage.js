import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { IMPORT_JPEG_QUALITY, MAX_IMAGE_SIDE } from '../../constants/images';
import { AppError } from '../../utils/AppError';
import * as files from '../files/files';
import { newMediaPath } from '../files/media';

// Other types may be transparent, which JPEG would turn black.
const PHOTO_TYPE = /jpe?g|hei[cf]/i;

async function reencode(uri, format, maxSide) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSide, maxHeight: maxSide });
  let image;
  try {
    image = await context.renderAsync();
    return await image.saveAsync({ format, compress: IMPORT_JPEG_QUALITY });
  } finally {
    image?.release();
    context.release();
  }
}

/**
 * Keeps a picked or photographed picture as media, and returns `{ uri, width, height }`. Drawing it
 * anew turns it upright and leaves its metadata, GPS included, behind.
 */
export async function importImage(
  { uri, mimeType = 'image/jpeg', fileName },
  { maxSide = MAX_IMAGE_SIDE } = {},
) {
  const format = PHOTO_TYPE.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  const saved = await reencode(uri, format, maxSide).catch((cause) => {
    const subject = fileName ? `“${fileName}”` : 'This file';
    throw new AppError('unreadable-image', `${subject} can't be opened as a picture.`, { cause });
  });
  const path = newMediaPath(format === SaveFormat.JPEG ? 'jpg' : 'png');
  await files.move(saved.uri, path);
  return { uri: path, width: saved.width, height: saved.height };
}
