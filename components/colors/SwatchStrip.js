import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/layout';

/** Spaces the swatches so that the edge cuts one in half, which shows that there are more. */
function gapFor(width) {
  const whole = Math.floor(width / TOUCH_TARGET - 0.5);
  return whole > 0 ? (width - (whole + 0.5) * TOUCH_TARGET) / whole : 0;
}

/** One row of swatches that scrolls sideways. */
export default function SwatchStrip({ label, children }) {
  const [width, setWidth] = useState(0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <View role="radiogroup" aria-label={label} style={[styles.row, { gap: gapFor(width) }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, row: { flexDirection: 'row' } });
