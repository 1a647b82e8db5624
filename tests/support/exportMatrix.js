import { codeSubject } from '../../utils/codes/codeSubject';
import { BARCODE_SAMPLES, storedPicture } from './sampleCodes';

const LINK = 'https://example.com/menu?table=12';
const GRADIENT = { from: '#6D28D9', to: '#BE185D', angle: 45 };

export const STILL_FORMATS = ['png', 'jpeg', 'svg', 'pdf'];
export const SIZES = [256, 1024, 4096];

const qr = (title, payload, style) => ({ title, format: 'qr', payload, read: payload, style });

/** `tooSmallAt` is the size that the scan check must refuse, and `hasLogo` adds a stored picture. */
export const MATRIX_CODES = [
  qr('QR with a gradient', LINK, { gradient: GRADIENT, moduleShape: 'rounded' }),
  { ...qr('QR with a logo', LINK, { moduleShape: 'dot' }), hasLogo: true },
  qr('transparent QR', LINK, { transparentBg: true }),
  qr('non-Latin QR', 'Чай 茶 🍵'),
  { ...qr('dense QR', 'Lorem ipsum, dolor sit amet. '.repeat(40)), tooSmallAt: 256 },
  ...Object.entries(BARCODE_SAMPLES).map(([format, [[payload, read = payload]]]) => ({
    title: format,
    format,
    payload,
    read,
    tooSmallAt: ['code128', 'code39', 'code93', 'itf'].includes(format) ? 256 : undefined,
  })),
];

export async function subjectOf({ title, format, payload, style, hasLogo }) {
  const logoUri = hasLogo ? await storedPicture({ background: '#E11D48' }) : undefined;
  return codeSubject(title, { format, payload, style: { ...style, logoUri } });
}
