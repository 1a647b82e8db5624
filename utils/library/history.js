import { HISTORY_LIMIT } from '../../constants/library';

const isOnlyHistory = (code, idsInUse) =>
  code.source === 'scanned' &&
  !code.saved &&
  !code.favorite &&
  !code.folderId &&
  !idsInUse.has(code.id);

/** Keeps the latest `limit` scans (codes are newest first), and whatever is saved, favourite, filed or in use. */
export function pruneHistory(codes, idsInUse, limit = HISTORY_LIMIT) {
  let seen = 0;
  return codes.filter((code) => !isOnlyHistory(code, idsInUse) || (seen += 1) <= limit);
}

export const withoutHistory = (codes, idsInUse) => pruneHistory(codes, idsInUse, 0);
