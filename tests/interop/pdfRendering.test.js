import sharp from 'sharp';
import { loadFace } from '../../services/fonts/fonts';
import { onDisk, pictureOf } from '../support/pdfFiles';
import { popplerPicture } from '../support/pdfPrograms';
import { drawnPdf, embedJpeg, textPicture } from '../support/samplePdfs';

// Each drawing takes a different path through the canvas adapter.
const DRAWINGS = {
  'even-odd fills and curves': '20 20 160 160 re 60 60 m 100 200 140 60 140 60 c h f*',
  'dashes, caps and joins': '12 w 1 J 1 j [30 20 5] 4 d 20 20 m 100 180 l 180 20 l S',
  'a stroke under an uneven scale': '4 0 0 0.5 0 0 cm 6 w 10 40 30 300 re S',
  'nested clips':
    'q 0 0 m 200 0 l 100 200 l W n q 0 50 200 50 re W n 0 0 200 200 re f Q 1 0 0 rg 0 120 200 30 re f Q 0 180 40 20 re f',
  'opacity and blending': '1 0 0 rg 20 20 110 110 re f /Multiply gs 0 1 1 rg 70 70 110 110 re f',
  'a linear shading': '20 20 160 160 re W n /Linear sh',
  'a radial shading as a fill': '/Pattern cs /Glow scn 20 20 160 160 re f',
  'a tiling pattern': '/Pattern cs /Tiles scn 20 20 160 160 re f',
  'a soft mask': '/Fade gs 0 0 1 rg 20 20 160 160 re f',
  'a translucent group': '/Half gs /Group Do',
  'a colour JPEG': 'q 0 160 -160 0 180 20 cm /Color Do Q',
  'a grey JPEG': 'q 160 0 0 160 20 20 cm /Grey Do Q',
  'a picture with a mask': 'q 160 0 0 160 20 20 cm /Masked Do Q',
  'a picture with a mask wider than any page': 'q 160 0 0 160 20 20 cm /WidelyMasked Do Q',
  'a stencil': '0 0.5 0 rg q 160 0 0 160 20 20 cm /Stencil Do Q',
  'text as a clip': 'BT /Bold 150 Tf 7 Tr 10 40 Td (Hi) Tj ET /Linear sh',
  'a Type 3 font of bitmaps': 'BT /Bitmaps 80 Tf 20 60 Td (aa) Tj ET',
  'outlined text': '3 w BT /Bold 150 Tf 1 Tr 10 40 Td (Hi) Tj ET',
};

async function resourcesOf(doc) {
  const stream = (data, entries) => doc.context.register(doc.context.stream(data, entries));
  const ramp = {
    ColorSpace: 'DeviceRGB',
    Function: { FunctionType: 2, Domain: [0, 1], N: 1, C0: [0, 0, 0], C1: [1, 0.8, 0.2] },
  };
  const Linear = { ShadingType: 2, Coords: [0, 0, 200, 0], ...ramp };
  const group = (content) =>
    stream(content, {
      Subtype: 'Form',
      BBox: [0, 0, 200, 200],
      Group: { S: 'Transparency', CS: 'DeviceRGB', I: true },
      Resources: { Shading: { Linear } },
    });
  const side = 64;
  const image = (valueAt, entries, rowLength = side) =>
    stream(
      Uint8Array.from({ length: rowLength * side }, (_, at) =>
        valueAt(at % rowLength, Math.floor(at / rowLength)),
      ),
      { Subtype: 'Image', Width: side, Height: side, ...entries },
    );
  const grey = { ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
  const photo = sharp(await textPicture(['Text']))
    .extract({ left: 60, top: 60, width: 200, height: 200 })
    .negate();
  const Bitmaps = {
    Type: 'Font',
    Subtype: 'Type3',
    FontMatrix: [1, 0, 0, 1, 0, 0],
    FontBBox: [0, 0, 1, 1],
    FirstChar: 97,
    LastChar: 97,
    Widths: [1],
    Encoding: { Differences: [97, 'a'] },
    CharProcs: {
      a: stream('1 0 0 0 1 1 d1 BI /IM true /W 8 /H 8 /BPC 1 /F /AHx ID 0F0F0F0F0F0F0000> EI'),
    },
  };
  const FontFile2 = stream((await loadFace('inter', true)).bytes);
  const FontDescriptor = { FontName: 'Inter', Flags: 32, MissingWidth: 750, FontFile2 };
  const tile = {
    PatternType: 1,
    PaintType: 1,
    TilingType: 1,
    BBox: [0, 0, 40, 40],
    XStep: 40,
    YStep: 40,
    Resources: {},
  };
  return {
    Font: {
      Bitmaps,
      Bold: {
        Type: 'Font',
        Subtype: 'TrueType',
        BaseFont: 'Inter',
        Encoding: 'WinAnsiEncoding',
        FontDescriptor,
      },
    },
    Shading: { Linear },
    Pattern: {
      Glow: {
        PatternType: 2,
        Shading: { ShadingType: 3, Coords: [90, 90, 5, 100, 100, 80], ...ramp },
      },
      Tiles: stream('0 0 1 rg 0 0 25 25 re f', tile),
    },
    ExtGState: {
      Multiply: { BM: 'Multiply', ca: 0.7 },
      Half: { ca: 0.5 },
      Fade: { SMask: { S: 'Luminosity', G: group('/Linear sh') } },
    },
    XObject: {
      Group: group('20 20 110 110 re f 1 0 0 rg 70 70 110 110 re f'),
      Color: await embedJpeg(
        doc,
        await photo.clone().linear([1, 0.5, 1], [0, 40, 120]).jpeg().toBuffer(),
      ),
      Grey: await embedJpeg(doc, await photo.clone().toColorspace('b-w').jpeg().toBuffer()),
      Masked: image((x) => x * 2, { ...grey, SMask: image((_, y) => y * 4, grey) }),
      WidelyMasked: image((_, y) => y * 2, {
        ...grey,
        SMask: image((x) => x / 36, { ...grey, Width: 9000 }, 9000),
      }),
      Stencil: image((x, y) => (x < y / 8 ? 0 : 255), { ImageMask: true }, side / 8),
    },
  };
}

/** How far a picture is from the reference, as a share of the reference's ink. */
async function difference(reference, picture) {
  const cells = (png) =>
    sharp(png).resize(25, 25).removeAlpha().toColorspace('srgb').raw().toBuffer();
  const [expected, found] = [await cells(reference), await cells(picture)];
  const ink = expected.reduce((sum, value) => sum + 255 - value, 0);
  return expected.reduce((sum, value, at) => sum + Math.abs(value - found[at]), 0) / ink;
}

let path;
beforeAll(async () => (path = await onDisk(drawnPdf(Object.values(DRAWINGS), resourcesOf))));

test.each(Object.keys(DRAWINGS).map((title, index) => [title, index + 1]))(
  '%s is drawn as poppler draws it',
  async (_, page) => {
    const picture = await pictureOf(path, page, { size: { width: 400 } });
    expect(await difference(popplerPicture(path, page), picture)).toBeLessThan(0.08);
  },
);
