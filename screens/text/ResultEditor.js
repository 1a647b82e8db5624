import { useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Page from '../../components/Page';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { doubtFrom, lineAt } from '../../utils/text/draft';
import { countOf } from '../../utils/words';
import ChipBar from './ChipBar';
import LinksChip from './LinksChip';
import PictureStrip from './PictureStrip';
import SaveButton from './SaveButton';
import { selectRange } from './selectRange';
import TextActions from './TextActions';
import TextEditor from './TextEditor';
import { useResultDraft } from './useResultDraft';

// Shares of the window's height. Over a keyboard the picture shows only the line being edited.
const PICTURE_SHARE = 0.3;
const PICTURE_SHARE_WHILE_TYPING = 0.09;

export default function ResultEditor({ result }) {
  const { draft, isSaved, edit, toggleLineBreaks, save } = useResultDraft(result);
  const input = useRef(null);
  const [selection, setSelection] = useState(null);
  const isTyping = useKeyboardOpen();
  const { height } = useWindowDimensions();

  function select({ start, end }) {
    selectRange(input.current, { start, end });
    setSelection({ start, end });
  }

  const actions = isTyping ? (
    <Button title="Done" variant="plain" compact onPress={Keyboard.dismiss} />
  ) : (
    <TextActions text={draft.text} />
  );
  const footer = (
    <SaveButton title="Save as note" isSaved={isSaved} text={draft.text} onSave={save} />
  );

  return (
    <Page title="Text Result" scroll={false} actions={actions} footer={isTyping ? null : footer}>
      {result.pages.some((page) => page.imageUri) ? (
        <PictureStrip
          pages={result.pages}
          maxHeight={height * (isTyping ? PICTURE_SHARE_WHILE_TYPING : PICTURE_SHARE)}
          active={selection ? lineAt(draft, selection.start) : undefined}
          doubts={draft.doubts}
          onPickLine={(line) => select(draft.lines.find((mark) => mark.line === line))}
        />
      ) : null}
      <ChipBar>
        {draft.doubts.length > 0 ? (
          <Chip
            label={`Check ${draft.doubts.length}`}
            aria-label={`Check ${countOf(draft.doubts.length, 'doubtful word')}`}
            icon="alert-circle-outline"
            accessibilityHint="Selects the next one"
            repeatable
            onPress={() => select(doubtFrom(draft, selection?.end ?? 0))}
          />
        ) : null}
        <LinksChip text={draft.text} />
        {draft.joints.length > 0 ? (
          <Chip
            label="Line breaks"
            aria-label="Keep line breaks"
            icon={draft.keepsLineBreaks ? 'checkmark' : 'return-down-back'}
            role="switch"
            aria-checked={draft.keepsLineBreaks}
            selected={draft.keepsLineBreaks}
            repeatable
            onPress={toggleLineBreaks}
          />
        ) : null}
      </ChipBar>
      <TextEditor
        ref={input}
        label="Recognised text"
        value={draft.text}
        onChangeText={edit}
        onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
      />
    </Page>
  );
}
