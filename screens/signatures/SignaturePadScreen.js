import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ColorField from '../../components/ColorField';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import Segmented from '../../components/Segmented';
import SliderField from '../../components/SliderField';
import { FIRST_CUSTOM_INK, INKS, PEN_WIDTH } from '../../constants/signatures';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { newId } from '../../services/random';
import { keepSignature } from '../../stores/signatureActions';
import DrawPad from './DrawPad';

const CUSTOM = 'custom';
const INK_OPTIONS = [...INKS, { value: CUSTOM, label: 'Custom' }];

export default function SignaturePadScreen() {
  const goBack = useGoBack();
  const [id] = useState(() => newId());
  const [ink, setInk] = useState(INKS[0].value);
  const [customInk, setCustomInk] = useState(FIRST_CUSTOM_INK);
  const [width, setWidth] = useState(PEN_WIDTH.initial);
  // Every state of the pad, so that clearing can be undone too.
  const [history, setHistory] = useState([[]]);
  const strokes = history[history.length - 1];
  const isBlank = strokes.length === 0;
  const allowLeaving = useLeaveGuard(!isBlank, { message: 'This signature has not been saved.' });

  const addStroke = (stroke) =>
    setHistory((before) => [...before, [...before[before.length - 1], stroke]]);
  const undo = () => setHistory((before) => before.slice(0, Math.max(1, before.length - 1)));
  const clear = () => setHistory((before) => [...before, []]);

  async function save() {
    await keepSignature(strokes, id);
    allowLeaving();
    goBack();
  }

  const pen = { color: ink === CUSTOM ? customInk : ink, width };
  return (
    <Page
      title="New signature"
      actions={
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          repeatable
          disabled={history.length === 1}
          onPress={undo}
        />
      }
      pinned={<DrawPad strokes={strokes} pen={pen} onStroke={addStroke} />}
      footer={
        <>
          <Button grow variant="neutral" title="Clear" disabled={isBlank} onPress={clear} />
          <Button grow title="Save" disabled={isBlank} onPress={save} />
        </>
      }
    >
      <Card>
        <Segmented label="Ink" options={INK_OPTIONS} value={ink} onChange={setInk} />
        {ink === CUSTOM ? (
          <ColorField label="Custom ink" value={customInk} onChange={setCustomInk} />
        ) : null}
        <SliderField
          label="Stroke width"
          value={width}
          min={PEN_WIDTH.min}
          max={PEN_WIDTH.max}
          onChange={setWidth}
        />
      </Card>
    </Page>
  );
}
