import { useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Page from '../../components/Page';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { lineAt } from '../../utils/text/draft';
import CheckWords from './CheckWords';
import ChipBar from './ChipBar';
import LinksChip from './LinksChip';
import PictureStrip from './PictureStrip';
import SaveButton from './SaveButton';
import { selectRange } from './selectRange';
import TextActions from './TextActions';
import TextEditor from './TextEditor';
import { useResultDraft } from './useResultDraft';
import { useTextPart } from './useTextPart';

// Shares of the window's height. Over a keyboard the picture shows only the line being edited.
const PICTURE_SHARE = 0.3;
const PICTURE_SHARE_WHILE_TYPING = 0.09;

export default function ResultEditor({ result }) {
  const { draft, isSaved, edit, check, toggleLineBreaks, save } = useResultDraft(result);
  const part = useTextPart(draft.text, edit);
  const input = useRef(null);
  const toSelect = useRef(null);
  const [caret, setCaret] = useState(null);
  const isTyping = useKeyboardOpen();
  const { height } = useWindowDimensions();

  // A line can be selected only once the field holds its part.
  useEffect(() => {
    if (!toSelect.current) return;
    const { start, end } = toSelect.current;
    toSelect.current = null;
    selectRange(input.current, {
      start: start - part.start,
      end: Math.min(end, part.end) - part.start,
    });
  });

  function selectLine(line) {
    const mark = draft.lines.find((each) => each.line === line);
    toSelect.current = mark;
    part.showPlace(mark.start);
    setCaret({ place: mark.start });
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
          active={caret ? lineAt(draft, caret.place) : undefined}
          doubts={draft.doubts}
          onPickLine={selectLine}
        />
      ) : null}
      <ChipBar>
        <CheckWords draft={draft} pages={result.pages} onCheck={check} />
        <LinksChip text={part.text} />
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
        part={part}
        onSelectionChange={({ nativeEvent }) =>
          setCaret({ place: part.start + nativeEvent.selection.start })
        }
      />
    </Page>
  );
}
