import { PDFDocument, PDFName, PDFString, StandardFonts, degrees } from 'pdf-lib';
import sharp from 'sharp';

// Each builder resolves to a file's bytes.

const name = PDFName.of;

/** Pages of 400 × 600 pt that read "<label> page <n>". `change(doc, pages)` may add to them. */
export async function labelledPdf(label, count, change) {
  const doc = await PDFDocument.create();
  const font = await doc.embedFont(StandardFonts.Helvetica);
  const pages = Array.from({ length: count }, (_, index) => {
    const page = doc.addPage([400, 600]);
    page.drawText(`${label} page ${index + 1}`, { x: 80, y: 480, size: 20, font });
    return page;
  });
  await change?.(doc, pages);
  return doc.save();
}

/** A page for each of `contents`, all drawing with the one dictionary that `resourcesOf` gives. */
export async function drawnPdf(contents, resourcesOf = () => ({})) {
  const doc = await PDFDocument.create();
  const { context } = doc;
  const resources = context.register(context.obj(await resourcesOf(doc)));
  for (const content of contents) {
    const { node } = doc.addPage([200, 200]);
    node.set(name('Resources'), resources);
    node.set(name('Contents'), context.register(context.flateStream(content)));
  }
  return doc.save();
}

export const flatJpeg = (width, height, background = '#808080') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** pdf-lib reads a JPEG from the start of its buffer, which Node's small Buffers share. */
export const embedJpeg = async (doc, jpeg) => (await doc.embedJpg(new Uint8Array(jpeg))).ref;

/** A form with the field "name" on page 1 and "salary" on page 2. */
export const filledForm = (person, salary = '1000') =>
  labelledPdf('Form', 2, (doc, pages) => {
    const values = { name: person, salary };
    Object.entries(values).forEach(([title, value], index) => {
      pages[index].drawText(`Your ${title}:`, { x: 20, y: 305, size: 12 });
      pages[index].drawText('Thank you', { x: 20, y: 100, size: 12 });
      const field = doc.getForm().createTextField(`person.${title}`);
      field.setText(value);
      field.addToPage(pages[index], { x: 120, y: 300, width: 200, height: 20 });
    });
  });

/** Page 1 links to page 2 by the name "next" and to page 3 directly. Page 3 has a note. */
export const linkedPdf = (label) =>
  labelledPdf(label, 3, ({ context, catalog }, pages) => {
    const annotate = (page, entries) =>
      page.node.addAnnot(
        context.register(context.obj({ Rect: [0, 0, 50, 50], P: page.ref, ...entries })),
      );
    const next = PDFString.of('next');
    catalog.set(name('Names'), context.obj({ Dests: { Names: [next, [pages[1].ref, 'Fit']] } }));
    annotate(pages[0], { Subtype: 'Link', A: { S: 'GoTo', D: next } });
    annotate(pages[0], { Subtype: 'Link', Dest: [pages[2].ref, 'Fit'] });
    annotate(pages[2], { Subtype: 'Text', Contents: PDFString.of('Private note') });
  });

/** The left half is a shown layer and the right half a hidden one, both black. */
export const layeredPdf = () =>
  drawnPdf(
    ['/OC /Shown BDC 0 0 100 200 re f EMC /OC /Hidden BDC 100 0 100 200 re f EMC'],
    ({ context, catalog }) => {
      const layer = (title) =>
        context.register(context.obj({ Type: 'OCG', Name: PDFString.of(title) }));
      const [Shown, Hidden] = ['Shown', 'Hidden'].map(layer);
      catalog.set(
        name('OCProperties'),
        context.obj({ OCGs: [Shown, Hidden], D: { OFF: [Hidden] } }),
      );
      return { Properties: { Shown, Hidden } };
    },
  );

/** A page for each quarter turn, all cropped away from the origin. */
export const turnedPdf = () =>
  labelledPdf('Turned', 4, (_doc, pages) =>
    pages.forEach((page, index) => {
      page.setRotation(degrees(index * 90));
      page.setCropBox(50, 100, 320, 450);
    }),
  );

/** A picture of black lines of text on white. */
export function textPicture(lines) {
  const rows = lines.map((line, row) => `<text x="80" y="${160 + row * 110}">${line}</text>`);
  const svg = `<svg width="1200" height="1600" font-family="sans-serif" font-size="64">${rows.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#fff' }).jpeg().toBuffer();
}

/** Page 1 has a text layer, and page 2 is only a picture of `lines`. */
export const halfScannedPdf = (lines) =>
  labelledPdf('Typed', 1, async (doc) => {
    const scan = await doc.embedJpg(new Uint8Array(await textPicture(lines)));
    doc.addPage([450, 600]).drawImage(scan, { width: 450, height: 600 });
  });

/**
 * Gives a file bookmarks. Each is `[title, place, kids?]`, where `place` is a page, a name, a page's
 * index or nothing. All but those titled "Closed…" are open.
 */
export function addBookmarks({ context, catalog }, bookmarks) {
  function link(Parent, entries) {
    const refs = entries.map(() => context.nextRef());
    entries.forEach(([title, place, kids = []], index) => {
      const goal =
        typeof place === 'string'
          ? { A: { S: 'GoTo', D: PDFString.of(place) } }
          : { Dest: place === undefined ? undefined : [place.ref ?? place, 'XYZ', 0, 500, null] };
      const Count = title.startsWith('Closed') ? -kids.length : kids.length;
      const ties = { Parent, Prev: refs[index - 1], Next: refs[index + 1], Count };
      const own = { Title: PDFString.of(title), ...goal, ...ties, ...link(refs[index], kids) };
      context.assign(refs[index], context.obj(own));
    });
    return { First: refs[0], Last: refs.at(-1) };
  }
  const root = context.nextRef();
  context.assign(root, context.obj({ Type: 'Outlines', ...link(root, bookmarks) }));
  catalog.set(name('Outlines'), root);
}

/** Four pages with nested bookmarks of every kind, and the attachment "terms.txt". */
export const bookmarkedPdf = (label) =>
  labelledPdf(label, 4, async (doc, pages) => {
    await doc.attach(Buffer.from(`Terms of ${label}`), 'terms.txt');
    doc.catalog.set(name('Dests'), doc.context.obj({ pay: [pages[2].ref, 'Fit'] }));
    addBookmarks(doc, [
      [`${label} parties`, pages[0], [['Seller', pages[1], [['Pay', 'pay']]]]],
      ['Closed annexes', undefined, [['Secret prices', 3]]],
    ]);
  });

/** Gives a file's first page a digital signature, of the right shape though not a valid one. */
export function addDigitalSignature({ context, catalog }, [page]) {
  const V = context.register(context.obj({ Type: 'Sig', ByteRange: [0, 10, 20, 10] }));
  const field = { Subtype: 'Widget', FT: 'Sig', T: PDFString.of('seal'), Rect: [0, 0, 9, 9], V };
  const look = context.register(context.stream('', { Subtype: 'Form', BBox: field.Rect }));
  const ref = context.register(context.obj({ ...field, AP: { N: look } }));
  page.node.addAnnot(ref);
  catalog.set(name('AcroForm'), context.obj({ Fields: [ref], SigFlags: 3 }));
  catalog.set(name('Perms'), context.obj({ DocMDP: V }));
}
