import { PDFDocument, PDFName, PDFRawStream, decodePDFRawStream } from 'pdf-lib';
import { merge, split } from '../../services/pdf/pdfEngine';
import { parseRanges } from '../../utils/pdf/parseRanges';
import { pathNode, rectPath } from '../../utils/scene/nodes';
import { onDisk } from './pdfFiles';

export const name = PDFName.of;
export const BOX = {
  width: 10,
  height: 10,
  nodes: [pathNode(rectPath(0, 0, 10, 10), { fill: '#FF0000' })],
};
export const CORNER = { x: 0.8, y: 0.8, width: 0.2, height: 0.2 };

export const splitBy = async (bytes, typed) =>
  split(await onDisk(bytes), parseRanges(typed, 99).ranges);
export const mergeOf = async (...files) =>
  merge(await Promise.all(files.map((file) => onDisk(file))));

async function objectsIn(bytes) {
  const { context } = await PDFDocument.load(bytes);
  return context.enumerateIndirectObjects().map(([, object]) => object);
}

export const imagesIn = async (bytes) =>
  (await objectsIn(bytes)).filter(
    (object) => object.dict?.get?.(name('Subtype')) === name('Image'),
  );

/** Every object of a file, reachable or not, with its streams unpacked. */
export async function everythingIn(bytes) {
  const unpacked = (stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
  const written = (object) =>
    object instanceof PDFRawStream ? object.dict + unpacked(object) : `${object}`;
  return (await objectsIn(bytes)).map(written).join('\n');
}

/** As pdf-lib writes text in a content stream. */
export const drawn = (text) => Buffer.from(text).toString('hex').toUpperCase();
