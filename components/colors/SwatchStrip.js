import { ScrollView, StyleSheet, View } from 'react-native';

/** One row of swatches that scrolls sideways. */
export default function SwatchStrip({ label, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  row: { flexDirection: 'row', gap: 2 },
});
