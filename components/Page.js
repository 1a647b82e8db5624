import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TOUCH_TARGET } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import { useGoBack } from '../hooks/useGoBack';
import AboveKeyboard from './AboveKeyboard';
import AppText from './AppText';
import Footer from './Footer';
import IconButton from './IconButton';

/**
 * A pushed screen: a bar with `title` and `actions`, then `pinned` content that stays in view, the
 * children, and a `footer` row for the main buttons. The children scroll, padded and 16 apart; with
 * `scroll={false}` they get the bare space, for a list or a canvas. `modal` shows Close for Back.
 */
export default function Page({
  title,
  actions,
  pinned,
  footer,
  modal,
  onBack,
  scroll = true,
  scrollProps,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const surface = { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <AboveKeyboard style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={[styles.bar, surface, { paddingTop: insets.top + SPACE.xs }]}>
        <View style={styles.side}>
          <IconButton
            icon={modal ? 'chevron-down' : 'arrow-back'}
            size={24}
            label={modal ? 'Close' : 'Back'}
            onPress={onBack ?? goBack}
          />
        </View>
        <AppText variant="cardTitle" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <View style={[styles.side, styles.actions]}>
          {actions || <View style={styles.noAction} />}
        </View>
      </View>
      {pinned}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <Footer style={surface}>{footer}</Footer> : null}
      <View style={[{ height: insets.bottom }, footer && surface]} />
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, borderBottomWidth: 1 },
  side: { flexGrow: 1, flexShrink: 0, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  noAction: { width: TOUCH_TARGET },
  title: { flexShrink: 1 },
  content: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.lg },
});
