import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { saveCode } from '../stores/codeActions';
import { codes } from '../stores/codes';
import { redrawDraftsWith } from '../stores/invoiceActions';
import { showInLibrary } from '../stores/libraryView';
import { showToast } from '../stores/overlays';
import { useGoBack } from './useGoBack';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * Saving for an editor, which also asks before unsaved changes are left. `save(code, leave?)` goes
 * on to the Library, or back to where the code with `editedId` was opened, or calls `leave(id)`.
 */
export function useSaveCode(editedId, hasChanges) {
  const router = useRouter();
  const goBack = useGoBack();
  const allowLeaving = useLeaveGuard(hasChanges);
  // Trying again after a failed write must not add a second code.
  const savedId = useRef(editedId);

  function toLibrary() {
    showInLibrary();
    router.dismissTo('/library');
  }

  return async (code, leave = editedId ? () => goBack() : toLibrary) => {
    savedId.current = saveCode({ ...code, id: savedId.current }).id;
    await codes.flush();
    if (editedId) await redrawDraftsWith(editedId);
    showToast('Saved to the Library');
    allowLeaving();
    leave(savedId.current);
  };
}
