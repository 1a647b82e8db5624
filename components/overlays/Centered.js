import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { OVERLAY } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';

/** A card in the middle of a scrim, which blocks the screen behind it. */
export default function Centered({ opacity, onDismiss, children, ...props }) {
  const { colors } = useTheme();
  useHardwareBack(onDismiss);
  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}
      {...props}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.middle}>
          <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: OVERLAY.scrim },
  fill: { flex: 1 },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: SPACE.md,
    padding: SPACE.xxl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
});
