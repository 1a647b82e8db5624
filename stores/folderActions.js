import { newId } from '../services/random';
import { now } from '../utils/records/fields';
import { codes } from './codes';
import { folders } from './folders';

export const createFolder = (name) => folders.put({ id: newId(), name, createdAt: now() });

/** Filing a scan saves it, so that it stays when it is later unfiled. A null folder is Unfiled. */
export function moveCodes(ids, folderId) {
  const moving = new Set(ids);
  const moved = (code) => ({ ...code, folderId, saved: code.saved || folderId !== null });
  codes.replace(codes.all().map((code) => (moving.has(code.id) ? moved(code) : code)));
}

/** Deletes a folder and leaves its codes Unfiled. Returns the undo. */
export function deleteFolder(id) {
  const ids = codes
    .all()
    .filter((code) => code.folderId === id)
    .map((code) => code.id);
  moveCodes(ids, null);
  const putBack = folders.remove(id);
  return () => {
    putBack();
    moveCodes(ids, id);
  };
}
