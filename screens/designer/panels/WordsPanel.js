import { StyleSheet } from 'react-native';
import TextField from '../../../components/TextField';
import { MAX_TEXT_LENGTH } from '../../../constants/designer';
import { setProps } from '../../../stores/layerActions';

export default function WordsPanel({ layer: { id, props } }) {
  const isFull = props.text.length >= MAX_TEXT_LENGTH;
  return (
    <TextField
      label="Text"
      hideLabel
      multiline
      autoFocus
      selectTextOnFocus
      value={props.text}
      maxLength={MAX_TEXT_LENGTH}
      error={isFull ? `A text layer holds up to ${MAX_TEXT_LENGTH} characters.` : undefined}
      onChangeText={(text) => setProps(id, { text })}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 68, maxHeight: 92 } });
