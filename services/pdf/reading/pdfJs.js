import dataIndex from '../../../generated/pdf/dataIndex.json';
import createPdfJs from '../../../generated/pdf/pdfJs';
import { once } from '../../../utils/once';
import { readAsset } from '../../assets/readAsset';
import { DOMMatrix, Path2D } from '../canvas/geometry';
import { SkiaCanvasFactory } from '../canvas/SkiaCanvas';
import { ImageDecoder, PdfTextDecoder, copyMessage } from './hostGlobals';

const { getDocument } = createPdfJs({
  DOMMatrix,
  Path2D,
  ImageDecoder,
  TextDecoder: PdfTextDecoder,
  structuredClone: copyMessage,
});

const loadData = once(() => readAsset(require('../../../generated/pdf/data.bin')));

/** Serves character maps and the standard fonts. */
class BundledData {
  async fetch({ filename }) {
    if (!Array.isArray(dataIndex[filename])) throw new Error(`${filename} is not bundled`);
    return (await loadData()).slice(...dataIndex[filename]);
  }
}

/** With no canvas filters, pdf.js works soft masks and transfer functions out by itself. */
class NoFilters {
  addFilter = () => 'none';
  addAlphaFilter = () => 'none';
  addLuminosityFilter = () => 'none';
  destroy() {}
}

/** pdf.js's loading task for a file. */
export const loadDocument = (data) =>
  getDocument({
    data,
    BinaryDataFactory: BundledData,
    CanvasFactory: SkiaCanvasFactory,
    FilterFactory: NoFilters,
    disableFontFace: true,
    useSystemFonts: false,
    useWorkerFetch: false,
    useWasm: false,
    isOffscreenCanvasSupported: false,
    verbosity: 0,
  });
