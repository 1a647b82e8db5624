import { memo } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import { RADIUS, SHADOW, SPACE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { closeTool } from '../../../stores/designer';

const SHARE_OF_WINDOW = 0.38;

const Header = memo(function Header({ title }) {
  return (
    <Inline style={styles.header}>
      <AppText variant="rowTitle" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="checkmark"
        tone="accent"
        size={24}
        label="Close panel"
        onPress={closeTool}
      />
    </Inline>
  );
});

/** A tool's controls. Unlike a sheet, it leaves the canvas in view and in use. */
export default function ToolPanel({ tool: { title, label, Panel, isShort, isList }, layer }) {
  const { colors } = useTheme();
  const room = useWindowDimensions().height * SHARE_OF_WINDOW;
  useHardwareBack(closeTool);

  // A fixed height keeps controls still under the finger when others appear beside them.
  const height = isShort ? { maxHeight: room } : { height: room };
  return (
    <View style={[styles.panel, height, { backgroundColor: colors.card }]}>
      <Header title={title ?? label} />
      {isList ? (
        <Panel layer={layer} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Panel key={layer?.id} layer={layer} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, ...SHADOW.card },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
});
