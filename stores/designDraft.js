import { AppError } from '../utils/AppError';
import { saveDesign } from './designActions';
import { useDesigner } from './designer';
import { clearNotice, raiseNotice } from './notices';

const SAVE_DELAY_MS = 400;
const NOTICE = 'design-unsaved';

// By design id, so that one whose write failed is still retried after another has been opened.
const unsaved = new Map();
let timer;
let saving = Promise.resolve();

async function write() {
  try {
    for (const design of [...unsaved.values()]) {
      await saveDesign(design);
      if (unsaved.get(design.id) === design) unsaved.delete(design.id);
    }
    clearNotice(NOTICE);
  } catch (cause) {
    const message = 'The design could not be saved. Free some space on this device, then retry.';
    raiseNotice(NOTICE, { message, retry: saveDraftQuietly });
    throw new AppError('not-saved', message, { cause });
  }
}

/** Resolves once every edit so far is on disk, and rejects if it could not be written. */
export function saveDraft() {
  clearTimeout(timer);
  timer = undefined;
  saving = saving.then(write, write);
  return saving;
}

/** A failure has raised its notice already. */
export const saveDraftQuietly = () => saveDraft().catch(() => {});

/** Saves the open design soon after each edit, until the returned function is called. */
export function keepDraftSaved() {
  const unsubscribe = useDesigner.subscribe(({ id, name, canvas }, before) => {
    if (id !== before.id || (canvas === before.canvas && name === before.name)) return;
    unsaved.set(id, { id, name, canvas });
    timer ??= setTimeout(saveDraftQuietly, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    saveDraftQuietly();
  };
}

/** Saves the open design even if it has not been edited, as with a template that is right as it is. */
export function saveNow() {
  const { id, name, canvas } = useDesigner.getState();
  unsaved.set(id, { id, name, canvas });
  return saveDraft();
}
