import { AppError } from '../../utils/AppError';
import { readBytes } from '../files/files';

/** The bytes of a picture that a scene shows. */
export const readScenePicture = (source) =>
  readBytes(source).catch((cause) => {
    const message = "A picture used here can't be read. Replace it or remove it, then try again.";
    throw new AppError('missing-picture', message, { cause });
  });
