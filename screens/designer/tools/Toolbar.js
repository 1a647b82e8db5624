import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import { tint } from '../../../constants/colors';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';
import { closeTool, openTool, selectLayer } from '../../../stores/designer';
import { deleteLayer } from '../../../stores/layerActions';

function ToolButton({ label, icon, tone = 'text', isOpen, style, onPress }) {
  const { colors } = useTheme();
  const ink = isOpen ? 'accent' : tone;
  return (
    <Tappable
      label={label}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.button, isOpen && { backgroundColor: tint(colors.accent) }, style]}
    >
      <Icon name={icon} size={22} tone={ink} />
      <AppText variant="badge" tone={ink} numberOfLines={1}>
        {label}
      </AppText>
    </Tappable>
  );
}

function deselect() {
  closeTool();
  selectLayer(null);
}

export default function Toolbar({ tools, layer, openId }) {
  const { colors } = useTheme();
  const edge = { borderColor: colors.border };
  return (
    <View style={[styles.bar, edge, { backgroundColor: colors.card }]}>
      {layer ? (
        <View style={[styles.start, edge]}>
          <ToolButton label="Done" icon="checkmark-circle" tone="accent" onPress={deselect} />
        </View>
      ) : null}
      <ScrollView
        key={layer?.type}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tools}
      >
        {tools.map(({ id, label, icon, run }) => (
          <ToolButton
            key={id}
            label={label}
            icon={icon}
            isOpen={run ? undefined : id === openId}
            style={layer ? styles.roomy : styles.shared}
            onPress={() => (run ? run(layer) : openTool(id === openId ? null : id))}
          />
        ))}
      </ScrollView>
      {layer ? (
        <View style={[styles.end, edge]}>
          <ToolButton
            label="Delete"
            icon="trash-outline"
            tone="danger"
            onPress={() => deleteLayer(layer.id)}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingVertical: SPACE.xs, borderTopWidth: 1 },
  tools: { flexGrow: 1, paddingHorizontal: 2 },
  start: { borderRightWidth: 1, paddingHorizontal: SPACE.xs },
  end: { borderLeftWidth: 1, paddingHorizontal: SPACE.xs },
  button: {
    minWidth: 46,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: RADIUS.button,
  },
  shared: { flexGrow: 1 },
  roomy: { minWidth: 54, paddingHorizontal: SPACE.xs },
});
