import { PDFRawStream } from 'pdf-lib';
import { codesOf } from '../../../utils/pdf/syntax';
import { checkpoint } from '../../../utils/tasks';

/** pdf-lib lets the screen draw after this many objects. */
export const OBJECTS_PER_TICK = 500;

const [OPENING, CLOSING] = ['\nstream\n', '\nendstream'].map(codesOf);

/** pdf-lib writes a stream byte by byte, which without a JIT takes seconds for a few photos. */
class BulkStream extends PDFRawStream {
  copyBytesInto(buffer, offset) {
    this.updateDict();
    let end = offset + this.dict.copyBytesInto(buffer, offset);
    for (const part of [OPENING, this.contents, CLOSING]) {
      buffer.set(part, end);
      end += part.length;
    }
    return end - offset;
  }
}

export async function savePdf(doc, task) {
  for (const [ref, object] of doc.context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      doc.context.assign(ref, new BulkStream(object.dict, object.contents));
    }
  }
  const bytes = await doc.save({ addDefaultPage: false, objectsPerTick: OBJECTS_PER_TICK });
  await checkpoint(task);
  return bytes;
}
