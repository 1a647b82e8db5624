import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import EmptyState from '../EmptyState';

/** Stands in for a camera that cannot be shown. Its children are the buttons. */
export default function CameraMessage({ title, hint, children }) {
  const { colors } = useTheme();
  const clearance = { paddingTop: useSafeAreaInsets().top, paddingBottom: useTabBarClearance() };
  return (
    <ScrollView
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={[styles.content, clearance]}
    >
      <EmptyState icon="camera-outline" title={title} hint={hint}>
        <View style={styles.buttons}>{children}</View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.xl },
  buttons: { width: '100%', maxWidth: 300, gap: 10, marginTop: SPACE.lg },
});
