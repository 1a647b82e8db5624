import { PDFDocument, PDFHeader, PDFParser } from 'pdf-lib';
import { streamEnd } from '../../../utils/pdf/streamEnd';
import { OBJECTS_PER_TICK } from './savePdf';

/**
 * pdf-lib finds objects by reading a file from start to end, yet gives up at a fault in the header or
 * the index, which it does not need and which viewers pass over.
 */
class LenientParser extends PDFParser {
  parseHeader() {
    try {
      return super.parseHeader();
    } catch {
      this.bytes.moveTo(0);
      return PDFHeader.forVersion(1, 7);
    }
  }

  async parseDocumentSection() {
    await this.parseIndirectObjects();
    try {
      this.maybeParseCrossRefSection();
      this.maybeParseTrailerDict();
      this.maybeParseTrailer();
    } catch {
      // Without a trailer, pdf-lib takes the catalog from among the objects.
    }
    this.skipJibberish();
  }

  /**
   * For streams that give their length by reference, as those of macOS, iOS and LibreOffice do.
   * pdf-lib tries five keywords at every byte, and takes the word "stream" in a text for a new one.
   */
  findEndOfStreamFallback() {
    const found = streamEnd(this.bytes.bytes, this.bytes.offset());
    if (!found) throw new Error('A stream has no end');
    this.bytes.moveTo(found.next);
    return found.end;
  }
}

/** A file as pdf-lib's document. It throws if the file is encrypted. */
export async function parsePdf(bytes) {
  const context = await new LenientParser(bytes, OBJECTS_PER_TICK).parseDocument();
  const [ignoreEncryption, updateMetadata] = [false, false];
  return new PDFDocument(context, ignoreEncryption, updateMetadata);
}
