import { designSubject } from '../../services/design/designSubject';
import { loadTemplate } from '../../stores/templateActions';
import { canvasWithCode } from '../../utils/canvas/withCode';
import { codeSubject } from '../../utils/codes/codeSubject';
import { titleOf } from '../../utils/library/filters';

/** A saved code as an export subject: in its template, or bare if that template has been deleted. */
export async function subjectOf(code) {
  const template = code.templateId && (await loadTemplate(code.templateId).catch(() => null));
  return template
    ? designSubject(titleOf(code), canvasWithCode(template.canvas, code))
    : codeSubject(titleOf(code), code);
}
