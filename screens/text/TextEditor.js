import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import TextField from '../../components/TextField';
import { SPACE } from '../../constants/layout';
import PartSteps from './PartSteps';

const FIELD_BORDERS = 4;

/**
 * Edits a `part` from useTextPart. The field fills the room left and scrolls inside, so the
 * keyboard never covers its caret.
 */
export default function TextEditor({ part, ...props }) {
  const [height, setHeight] = useState(0);
  return (
    <>
      <View
        style={[styles.room, part.count === 1 && styles.alone]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - FIELD_BORDERS)}
      >
        <TextField
          key={part.index}
          hideLabel
          multiline
          autoCorrect={false}
          value={part.text}
          onChangeText={part.type}
          style={styles.field}
          inputStyle={{ height, minHeight: height, maxHeight: height }}
          {...props}
        />
      </View>
      <PartSteps part={part} />
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: SPACE.lg },
  alone: { marginBottom: SPACE.md },
  field: { position: 'absolute', left: 0, right: 0 },
});
