import { useState } from 'react';
import { Keyboard } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { wordsAround } from '../../utils/text/draft';
import { countOf } from '../../utils/words';
import WordCloseUp from './WordCloseUp';

function WordSheet({ draft, pages, onCheck, onClose }) {
  const [total] = useState(draft.doubts.length);
  const [typed, setTyped] = useState(null);
  const [doubt] = draft.doubts;
  const { before, word, after } = wordsAround(draft, doubt);
  const value = typed ?? word;
  const verb = value === word ? 'Keep' : value.trim() ? 'Replace' : 'Remove';

  function check() {
    onCheck(doubt, value.trim());
    setTyped(null);
    if (draft.doubts.length === 1) onClose();
  }

  function close() {
    if (value !== word) check();
    onClose();
  }

  return (
    <Sheet
      visible
      title={`Check word ${total - draft.doubts.length + 1} of ${total}`}
      onClose={close}
      footer={<Button grow icon="checkmark" title={verb} onPress={check} />}
    >
      <WordCloseUp page={pages[doubt.pageIndex]} box={doubt.word.box} />
      <TextField
        label="Read as"
        hideLabel
        value={value}
        autoCapitalize="none"
        returnKeyType="next"
        blurOnSubmit={false}
        onChangeText={setTyped}
        onSubmitEditing={check}
      />
      <AppText variant="caption" tone="muted" numberOfLines={2}>
        {before}
        <AppText variant="label" tone="warning">
          {value}
        </AppText>
        {after}
      </AppText>
    </Sheet>
  );
}

/** Goes through the draft's doubtful words. `onCheck(doubt, text)` settles one. */
export default function CheckWords({ draft, ...props }) {
  const [isOpen, setOpen] = useState(false);
  const count = draft.doubts.length;
  if (count === 0) return null;

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Chip
        label={`Check ${count}`}
        aria-label={`Check ${countOf(count, 'doubtful word')}`}
        icon="alert-circle-outline"
        onPress={open}
      />
      {isOpen ? <WordSheet draft={draft} onClose={() => setOpen(false)} {...props} /> : null}
    </>
  );
}
