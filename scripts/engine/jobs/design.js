import { designSubject } from '../../../services/design/designSubject';
import { checkScene } from '../../../services/scanCheck/scanCheck';
import { canvasSchema } from '../../../utils/canvas/canvasSchema';
import { writeExport } from '../writeExport';

/** Resolves to the scan check of the design's first frame. */
export default async function design({ canvas, size, out }) {
  const subject = designSubject('Design', canvasSchema.parse(canvas));
  await writeExport(subject, out, size);
  return checkScene(await subject.sceneAt(0), { size });
}
