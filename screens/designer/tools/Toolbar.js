import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import { tint } from '../../../constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';
import { useToastFloor } from '../../../hooks/useToastFloor';
import {
  closeTool,
  openTool,
  selectLayer,
  selectedLayerOf,
  useDesigner,
} from '../../../stores/designer';
import { deleteLayer } from '../../../stores/layerActions';

const DONE = {
  label: 'Done',
  icon: 'checkmark-circle',
  tone: 'accent',
  run() {
    closeTool();
    selectLayer(null);
  },
};

const DELETE = {
  label: 'Delete',
  icon: 'trash-outline',
  tone: 'danger',
  run: ({ id }) => deleteLayer(id),
};

const ToolButton = memo(function ToolButton({ tool, isOpen, style }) {
  const { id, label, icon, tone = 'text', run } = tool;
  const { colors } = useTheme();
  const ink = isOpen ? 'accent' : tone;
  const press = () =>
    run ? run(selectedLayerOf(useDesigner.getState())) : openTool(isOpen ? null : id);
  return (
    <Tappable
      label={label}
      aria-expanded={run ? undefined : isOpen}
      onPress={press}
      style={[styles.button, isOpen && { backgroundColor: tint(colors.accent) }, style]}
    >
      <Icon name={icon} size={22} tone={ink} />
      <AppText variant="badge" tone={ink} numberOfLines={1}>
        {label}
      </AppText>
    </Tappable>
  );
});

/** The tools of the selected layer of `layerType`, or with none selected, those of the canvas. */
export default memo(function Toolbar({ tools, layerType, openId }) {
  const { colors } = useTheme();
  // Toasts also keep clear of the stage's bar, which is one button high.
  const onLayout = useToastFloor(useSafeAreaInsets().bottom + TOUCH_TARGET);
  const edge = { borderColor: colors.border };
  // One button in both states, so that a double tap on Done does not add a text.
  const [first, ...rest] = layerType ? [DONE, ...tools] : tools;
  return (
    <View style={[styles.bar, edge, { backgroundColor: colors.card }]} onLayout={onLayout}>
      <View style={layerType ? [styles.start, edge] : styles.shared}>
        <ToolButton tool={first} />
      </View>
      <ScrollView
        key={layerType}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: rest.length }}
        contentContainerStyle={styles.tools}
      >
        {rest.map((tool) => (
          <ToolButton
            key={tool.id}
            tool={tool}
            isOpen={tool.id === openId}
            style={layerType ? styles.roomy : styles.shared}
          />
        ))}
      </ScrollView>
      {layerType ? (
        <View style={[styles.end, edge]}>
          <ToolButton tool={DELETE} />
        </View>
      ) : null}
    </View>
  );
});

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
