import { decodeAll } from '../../../services/codeScanner/codeScanner';

export default async ({ image }) =>
  (await decodeAll(image)).map(({ format, text }) => ({ format, text }));
