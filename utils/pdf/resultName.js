import { MAX_NAME_LENGTH } from '../../constants/pdf';

export const withoutExtension = (name) => name.replace(/\.pdf$/i, '') || name;

/** "Lease" and "signed" give "Lease signed". A long name is shortened, never what was done. */
export function resultName(sourceName, change) {
  const kept = [...sourceName].slice(0, MAX_NAME_LENGTH - change.length - 1).join('');
  return `${kept.trim()} ${change}`;
}
