import { EXPORT_SIZE, JPEG_QUALITY } from '../../constants/export';
import { AppError } from '../../utils/AppError';
import { EXPORT_FORMATS, GIF_NEEDS_MOTION, canExportAs } from '../../utils/export/exportFormats';
import { exportScene } from '../../utils/export/exportScene';
import { checkpoint } from '../../utils/tasks';
import { sceneToImage } from './sceneToImage';
import { sceneToPdf } from './sceneToPdf';
import { sceneToSvg } from './sceneToSvg';
import { subjectToGif } from './subjectToGif';

const firstFrame = (write) => async (subject, options) =>
  write(exportScene(await subject.sceneAt(0), options), options);

const RENDERERS = {
  png: firstFrame(sceneToImage),
  jpeg: firstFrame(sceneToImage),
  pdf: firstFrame(sceneToPdf),
  svg: firstFrame(sceneToSvg),
  gif: subjectToGif,
};

/**
 * The bytes of one export. A subject is `{ name, sceneAt(frame), frames?, frameDelay?, formats? }`.
 * `options` holds `format` and any of `size` (px on the long side), `jpegQuality`, `transparent`,
 * `page` ('fit', 'a4' or 'letter') and `printMm`.
 */
export async function renderExport(subject, options, task) {
  const { format, jpegQuality = JPEG_QUALITY.initial } = options;
  if (!EXPORT_FORMATS[format]) throw new AppError('bad-format', `Unknown format: ${format}`);
  if (!canExportAs(subject, format)) throw new AppError('not-animated', GIF_NEEDS_MOTION);

  const { size = EXPORT_FORMATS[format].initialSize } = options;
  const { min, max } = EXPORT_SIZE;
  if (!Number.isInteger(size) || size < min || size > max) {
    throw new AppError('bad-size', `Size must be a whole number from ${min} to ${max} px`);
  }

  await checkpoint(task, 0);
  const bytes = await RENDERERS[format](subject, { ...options, size, jpegQuality }, task);
  await checkpoint(task, 1);
  return bytes;
}
