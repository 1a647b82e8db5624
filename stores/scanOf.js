import { recordScan } from './codeActions';
import { codes } from './codes';

/** The history's entry for a code. One is made only if there is none. */
export function scanOf(code) {
  const isScanOfCode = ({ source, format, payload }) =>
    source === 'scanned' && format === code.format && payload === code.text;
  return codes.all().find(isScanOfCode) ?? recordScan(code);
}
