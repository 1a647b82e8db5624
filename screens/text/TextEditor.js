import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import TextField from '../../components/TextField';
import { SPACE } from '../../constants/layout';

const FIELD_BORDERS = 4;

/** A field that fills the room left and scrolls inside, so the keyboard never covers its caret. */
export default function TextEditor(props) {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - FIELD_BORDERS)}
    >
      <TextField
        hideLabel
        multiline
        autoCorrect={false}
        style={styles.field}
        inputStyle={{ height, minHeight: height, maxHeight: height }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
  field: { position: 'absolute', left: 0, right: 0 },
});
