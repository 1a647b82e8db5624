import * as files from '../../services/files/files';
import { flushCollections, loadCollections } from '../../stores/savedCollections';

/** Empties the sandbox and loads the stores, as on a fresh install. */
export async function freshStart() {
  await flushCollections();
  for (const folder of ['records', 'media', 'temp']) await files.removeFolder(folder);
  await loadCollections();
}
