import { CHECKED_FRAMES, JPEG_QUALITY } from '../../constants/export';
import { EXPORT_FORMATS } from '../../utils/export/exportFormats';
import { exportScene } from '../../utils/export/exportScene';
import { largerSizeFix, pixelAdvice, printAdvice } from '../../utils/export/moduleAdvice';
import { findCodes } from '../../utils/scene/nodes';
import { checkpoint } from '../../utils/tasks';
import { checkScene } from '../scanCheck/scanCheck';

function framesToCheck({ frames = 1 }, { format }) {
  const count = EXPORT_FORMATS[format].isAnimated ? Math.min(frames, CHECKED_FRAMES) : 1;
  return Array.from({ length: count }, (_, index) => Math.floor((index * frames) / count));
}

function sizeAdvice(scene, options) {
  if (options.format === 'pdf') return printAdvice(scene, options);
  return EXPORT_FORMATS[options.format].isPixels ? pixelAdvice(scene, options.size) : undefined;
}

async function problemsIn(scene, options) {
  const { format, size, jpegQuality } = options;
  const { problems } = await checkScene(exportScene(scene, options), {
    size: EXPORT_FORMATS[format].isPixels ? size : undefined,
    jpegQuality: format === 'jpeg' ? jpegQuality : undefined,
  });
  return problems;
}

/** Other settings that might mend a failed scan, each with what to say if it does. */
function remediesFor(scene, { format, size, jpegQuality }) {
  const larger = EXPORT_FORMATS[format].isPixels && largerSizeFix(scene, size);
  const better = JPEG_QUALITY.initial;
  return [
    format === 'jpeg' &&
      jpegQuality < better && {
        message: 'This JPEG quality blurs the code.',
        fix: { label: `Use ${better}% quality`, changes: { jpegQuality: better } },
      },
    larger && { message: `${size} px is too small for this code.`, fix: larger },
  ].filter(Boolean);
}

async function checkFrame(scene, options) {
  const advice = sizeAdvice(scene, options);
  if (advice) return { problems: [advice.message], fix: advice.fix };
  const problems = await problemsIn(scene, options);
  if (problems.length === 0) return { problems };

  for (const { message, fix } of remediesFor(scene, options)) {
    const mended = { ...options, ...fix.changes, size: Number(fix.changes.size ?? options.size) };
    if ((await problemsIn(scene, mended)).length === 0) return { problems: [message], fix };
  }
  return { problems };
}

/**
 * The scan check of what `renderExport` would write: `{ problems, fix? }`. A `fix` is
 * `{ label, changes }`, a change to the Export sheet's values that mends the problem.
 */
export async function checkExport(subject, options, task) {
  for (const frame of framesToCheck(subject, options)) {
    await checkpoint(task);
    const scene = await subject.sceneAt(frame);
    if (findCodes(scene).length === 0) continue;
    const { problems, fix } = await checkFrame(scene, options);
    const when = frame > 0 ? `In frame ${frame + 1}: ` : '';
    if (problems.length > 0) return { problems: problems.map((p) => when + p), fix };
  }
  return { problems: [] };
}
