import { useState } from 'react';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { newNote, saveNote } from '../../stores/noteActions';
import { showToast } from '../../stores/overlays';
import { draftOf, withChecked, withEdit, withLineBreaks } from '../../utils/text/draft';

/** The text being corrected. Saving it again updates the same note. */
export function useResultDraft(result) {
  const [draft, setDraft] = useState(() => draftOf(result.pages));
  const [note] = useState(() => newNote(result));
  const [savedText, setSavedText] = useState(null);
  const [isEdited, setEdited] = useState(false);
  const isSaved = savedText === draft.text;
  useLeaveGuard(isEdited && !isSaved, {
    message: 'Your edits to the text have not been saved as a note.',
  });

  function correct(corrected) {
    setDraft(corrected);
    setEdited(true);
  }

  return {
    draft,
    isSaved,
    edit: (edit) => correct(withEdit(draft, edit)),
    check: (doubt, text) => correct(withChecked(draft, doubt, text)),
    toggleLineBreaks: () =>
      setDraft((current) => withLineBreaks(current, !current.keepsLineBreaks)),
    async save() {
      await saveNote(note, draft.text);
      setSavedText(draft.text);
      setEdited(false);
      showToast({ title: 'Saved as a note', detail: 'Find it in the Library, under Notes' });
    },
  };
}
