import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { OVERLAY } from '../../constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';

const WORDS = "QR codes aren't counted. Point at the barcode.";
const SHOWN_MS = 4000;

/** Lies over the camera for a moment. It is no toast, which would take the last count's Undo away. */
export default function QrHint() {
  const [isShown, setShown] = useState(true);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(WORDS);
    const timer = setTimeout(() => setShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isShown) return null;
  return (
    <View style={styles.hint}>
      <AppText variant="label" centered style={styles.words}>
        {WORDS}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Between the camera's controls.
  hint: {
    position: 'absolute',
    top: SPACE.md,
    left: SPACE.xl + TOUCH_TARGET + SPACE.sm,
    right: SPACE.xl + TOUCH_TARGET + SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    backgroundColor: OVERLAY.panel,
    pointerEvents: 'none',
  },
  words: { color: OVERLAY.text },
});
