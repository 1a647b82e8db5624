import { designSubject } from '../services/design/designSubject';
import { canvasWithCode } from '../utils/canvas/withCode';
import { codeSubject } from '../utils/codes/codeSubject';
import { titleOf } from '../utils/library/filters';
import { loadTemplate } from './templateActions';

/** A code as an export subject: in its template, or bare if it has none or that has been deleted. */
export async function subjectOfCode(code) {
  const template = code.templateId && (await loadTemplate(code.templateId).catch(() => null));
  return template
    ? designSubject(titleOf(code), canvasWithCode(template.canvas, code))
    : codeSubject(titleOf(code), code);
}
