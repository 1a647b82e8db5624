import { clustersOf } from '../../utils/typesetting/clusters';

// Node cannot measure the system's fonts. Ideographs and emoji, the usual cases, are an em wide.
export const measureSystemText = async (text) => clustersOf(text).length;

export async function drawSystemText({ text, color, bold, size, width, height, baseline }) {
  const { default: sharp } = await import('sharp');
  const characters = [...text].map((char) => `&#${char.codePointAt(0)};`).join('');
  const look = `font-size="${size}" font-weight="${bold ? 700 : 400}" fill="${color}"`;
  const svg = `<svg width="${width}" height="${height}"><text y="${baseline}" ${look}>${characters}</text></svg>`;
  const bytes = await sharp(Buffer.from(svg)).png().toBuffer();
  return `data:image/png;base64,${bytes.toString('base64')}`;
}
