import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import { useTabBarClearance } from '../hooks/useTabBarClearance';
import TabTitle from './TabTitle';

/**
 * A tab's screen, whose large title scrolls away. With `scroll={false}` the child is a list that
 * holds its own TabTitle and keeps clear of the tab bar.
 */
export default function TabPage({ scroll = true, children, ...heading }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useTabBarClearance();

  return (
    <View style={[styles.page, { backgroundColor: colors.page, paddingTop: top }]}>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <TabTitle {...heading} />
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <LinearGradient colors={[colors.page, `${colors.page}00`]} style={[styles.fade, { top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { padding: SPACE.lg, gap: SPACE.lg },
  fade: { position: 'absolute', left: 0, right: 0, height: SPACE.lg, pointerEvents: 'none' },
});
