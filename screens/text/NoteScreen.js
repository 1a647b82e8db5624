import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { deleteNote, saveNote } from '../../stores/noteActions';
import { notes } from '../../stores/notes';
import { applyEdit } from '../../utils/text/textParts';
import ChipBar from './ChipBar';
import LinksChip from './LinksChip';
import SaveButton from './SaveButton';
import TextActions from './TextActions';
import TextEditor from './TextEditor';
import { useTextPart } from './useTextPart';

function NoteEditor({ note }) {
  const goBack = useGoBack();
  const [text, setText] = useState(note.text);
  const [savedText, setSavedText] = useState(note.text);
  const part = useTextPart(text, (edit) => setText(applyEdit(text, edit)));
  const allowLeaving = useLeaveGuard(text !== savedText);

  async function save() {
    await saveNote(note, text);
    setSavedText(text);
  }

  function remove() {
    allowLeaving();
    goBack();
    deleteNote(note);
  }

  const footer = (
    <>
      <IconButton icon="trash-outline" label="Delete note" tone="danger" onPress={remove} />
      <SaveButton title="Save" isSaved={text === savedText} text={text} onSave={save} />
    </>
  );
  return (
    <Page title="Note" scroll={false} actions={<TextActions text={text} />} footer={footer}>
      <ChipBar>
        <LinksChip text={part.text} />
      </ChipBar>
      <TextEditor label="Note text" part={part} />
    </Page>
  );
}

export default function NoteScreen() {
  const { id } = useLocalSearchParams();
  const [note] = useState(() => notes.find(id));
  if (note) return <NoteEditor note={note} />;
  return (
    <Page title="Note">
      <EmptyState icon="document-text-outline" title="This note has been deleted" />
    </Page>
  );
}
