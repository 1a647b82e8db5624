import { useIsFocused } from 'expo-router';
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OVERLAY } from '../constants/colors';
import { MAX_PAGE_WIDTH, RADIUS, SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import { useRise } from '../hooks/useEntrance';
import { useHiddenWhenCovered } from '../hooks/useHiddenWhenCovered';
import { backOut } from '../stores/overlays';
import AboveKeyboard from './AboveKeyboard';
import AppText from './AppText';
import Footer from './Footer';
import IconButton from './IconButton';
import Inline from './Inline';
import OverlayHost from './overlays/OverlayHost';
import TapShield from './overlays/TapShield';

function Panel({ title, subtitle, onClose, pinned, footer, tall, scroll = true, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const rise = useRise(80);
  const readerProps = useHiddenWhenCovered();
  const surface = { backgroundColor: colors.card, paddingBottom: insets.bottom };

  return (
    <AboveKeyboard style={styles.scrim}>
      <Pressable
        aria-hidden
        onPress={onClose}
        style={[styles.gap, { minHeight: insets.top + SPACE.xxl }, tall && styles.smallGap]}
      />
      <Animated.View
        {...readerProps}
        onAccessibilityEscape={onClose}
        style={[styles.panel, tall && styles.fill, surface, rise]}
      >
        <Inline style={styles.header}>
          <View style={styles.fill}>
            <AppText variant="sheetTitle" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" tone="muted">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton icon="close" label="Close" variant="filled" onPress={onClose} />
        </Inline>
        {pinned}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer style={{ borderColor: colors.divider }}>{footer}</Footer> : null}
      </Animated.View>
    </AboveKeyboard>
  );
}

/**
 * A bottom sheet, as high as its content or `tall`; a list needs `tall` and `scroll={false}`. Its
 * children mount only while it is `visible`. A sheet opened from a sheet must be that sheet's child,
 * because iOS presents one modal from another but not two side by side.
 */
export default function Sheet({ visible, ...props }) {
  const isFocused = useIsFocused();
  if (!visible || !isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={() => backOut(props.onClose)}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Panel {...props} />
        <OverlayHost />
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: OVERLAY.scrim },
  gap: { flexGrow: 1 },
  smallGap: { flexGrow: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  content: { flexGrow: 1, padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg },
});
