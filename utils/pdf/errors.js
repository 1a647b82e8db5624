import { MAX_PDF_MEGABYTES } from '../../constants/pdf';
import { AppError } from '../AppError';

export function unreadable(cause, page) {
  const message = page ? `Page ${page} of this PDF can't be opened` : "This PDF can't be opened";
  return new AppError('unreadable', message, { cause });
}

export const needsPassword = () =>
  new AppError('protected', 'This PDF is protected by a password. Use a copy without one.');

export const lockedAgainstChanges = () =>
  new AppError(
    'protected',
    'This PDF is locked against changes. You can still extract its text or save its pages as images.',
  );

export function tooLarge(bytes, fileCount, noun) {
  const subject = fileCount === 1 ? `This ${noun} is` : `Together these ${noun}s are`;
  const message = `${subject} ${Math.ceil(bytes / 1e6)} MB. The limit is ${MAX_PDF_MEGABYTES} MB.`;
  return new AppError('too-large', message);
}
