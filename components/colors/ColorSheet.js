import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { saveColor } from '../../stores/paletteActions';
import { parseHex, toHex } from '../../utils/colors/colors';
import Button from '../Button';
import IconButton from '../IconButton';
import Sheet from '../Sheet';
import TextField from '../TextField';

/** Mixes any colour, starting from `initial`. Mount it to open it. */
export default function ColorSheet({ title, initial, doneLabel = 'Done', onDone, onClose }) {
  const { colors } = useTheme();
  const [typed, setTyped] = useState(initial);
  // Only typing moves the thumbs. Feeding a drag back to them would fight the finger.
  const [thumbsAt, setThumbsAt] = useState(initial);
  const hex = parseHex(typed);

  function handleTyping(text) {
    setTyped(text);
    setThumbsAt(parseHex(text) ?? thumbsAt);
  }

  const sample = { backgroundColor: hex ?? thumbsAt, borderColor: colors.border };
  const saveButton = (
    <IconButton
      icon="bookmark-outline"
      label="Save to palette"
      tone="accent"
      disabled={!hex}
      onPress={() => saveColor(hex)}
    />
  );
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button grow title={doneLabel} disabled={!hex} onPress={() => onDone(hex)} />}
    >
      <TextField
        label="Hex colour"
        value={typed}
        onChangeText={handleTyping}
        error={hex ? undefined : 'Use six digits or letters A to F, like #1E90FF.'}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        leading={<View style={[styles.sample, sample]} />}
        trailing={saveButton}
      />
      <ColorPicker
        value={thumbsAt}
        onChangeJS={(color) => setTyped(toHex(color.hex))}
        sliderThickness={TOUCH_TARGET}
        thumbSize={30}
        style={styles.picker}
      >
        <Panel1 accessibilityLabel="Shade" style={styles.panel} />
        <HueSlider accessibilityLabel="Hue" boundedThumb style={styles.hue} />
      </ColorPicker>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: { width: 56, height: 34, marginLeft: 6, borderRadius: RADIUS.chip, borderWidth: 1 },
  picker: { gap: SPACE.lg },
  panel: { height: 190, borderRadius: RADIUS.field },
  hue: { borderRadius: RADIUS.field },
});
