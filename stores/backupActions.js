import { readBackup } from '../services/backup/readBackup';
import { writeBackup } from '../services/backup/writeBackup';
import * as files from '../services/files/files';
import { storage } from '../services/storage/storage';
import { readCollection } from '../utils/records/collectionFile';
import { saveDraft } from './designDraft';
import { nextInvoiceNumber } from './invoiceActions';
import { SAVED_COLLECTIONS, flushCollections, loadCollections } from './savedCollections';
import { sellerProfile } from './sellerProfile';

export async function makeBackup(task) {
  await saveDraft();
  await flushCollections();
  return writeBackup(task);
}

/** Checks a whole backup file. The result, with its `recordCount`, is for `restoreBackup`. */
export async function openBackup(location, task) {
  const backup = await readBackup(location, task);
  const counts = SAVED_COLLECTIONS.map(
    (collection) => readCollection(backup.documents.get(collection.key), collection).items.length,
  );
  return { ...backup, recordCount: counts.reduce((sum, count) => sum + count) };
}

/** The backup's seller profile, with a counter that cannot hand out a number twice. */
function sellerDocument(stored) {
  const { items, rejected } = readCollection(stored, sellerProfile);
  const current = sellerProfile.get();
  const profile = items[0] ?? sellerProfile.schema.parse({ id: current.id });
  const nextInvoiceNo = Math.max(profile.nextInvoiceNo, nextInvoiceNumber());
  const version = sellerProfile.migrations.length + 1;
  return { version, items: [{ ...profile, nextInvoiceNo }], rejected };
}

async function addMedia(media) {
  for (const [path, { staged }] of media) {
    if (!(await files.exists(path))) await files.move(staged, path);
  }
}

/**
 * Replaces everything stored with an opened backup. Files go first and removals last, so that a stop
 * part-way leaves no record without its files; restoring again completes it.
 */
export async function restoreBackup({ documents, media }) {
  await flushCollections();
  const wanted = new Map(documents).set(
    sellerProfile.key,
    sellerDocument(documents.get(sellerProfile.key)),
  );
  try {
    // This also waits for the sweep of unused media, which could take a file that the backup needs.
    await storage.withWritesHeld(() => addMedia(media));
    for (const [key, value] of wanted) await storage.put(key, value);
    for (const key of await storage.list()) {
      if (!wanted.has(key)) await storage.remove(key);
    }
  } finally {
    await loadCollections();
  }
}
