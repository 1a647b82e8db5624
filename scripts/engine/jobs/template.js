import { designSubject } from '../../../services/design/designSubject';
import { loadBuiltInTemplate } from '../../../services/templates/templates';
import { canvasWithCode } from '../../../utils/canvas/withCode';
import { writeExport } from '../writeExport';

export default async function template({ id, text, size, out }) {
  const { name, canvas } = await loadBuiltInTemplate(id);
  await writeExport(designSubject(name, canvasWithCode(canvas, { payload: text })), out, size);
  return true;
}
