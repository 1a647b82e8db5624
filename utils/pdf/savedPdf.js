import { safeFileName } from '../export/fileNames';
import { countOf, fileSize, whenText } from '../words';

export const docFile = (doc) => ({ name: safeFileName(doc.name, 'pdf'), location: doc.fileUri });

export const docCaption = (doc) =>
  [countOf(doc.pageCount, 'page'), fileSize(doc.sizeBytes), whenText(doc.createdAt)].join(' · ');
