import { AppError } from '../../utils/AppError';

export function unreadableImage({ fileName }, cause) {
  const subject = fileName ? `“${fileName}”` : 'This file';
  return new AppError('unreadable-image', `${subject} can't be opened as a picture.`, { cause });
}
