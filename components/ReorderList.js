import { Pressable, StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Icon from './Icon';
import IconButton from './IconButton';

function ReorderRow({ label, onMoveUp, children }) {
  const { colors } = useTheme();
  const startDrag = useReorderableDrag();
  return (
    <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Pressable aria-label={`Drag ${label}`} onPressIn={startDrag} style={styles.handle}>
        <Icon name="reorder-three" size={24} tone="muted" />
      </Pressable>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="arrow-up"
        size={20}
        tone="muted"
        label={`Move ${label} up`}
        disabled={!onMoveUp}
        repeatable
        onPress={onMoveUp}
      />
    </View>
  );
}

/**
 * Rows that are reordered by their handle, or by a button for those who can't drag. `onChange` gets
 * the whole new list. `renderItem(item, index)` fills a horizontal row; items need an `id`. A smaller
 * `windowSize` mounts fewer rows, but a row dragged further than half of it is unmounted on the way.
 */
export default function ReorderList({
  data,
  onChange,
  renderItem,
  labelOf,
  header,
  footer,
  empty,
  windowSize,
}) {
  const move = (from, to) => onChange(reorderItems(data, from, to));
  return (
    <ReorderableList
      data={data}
      keyExtractor={(item) => item.id}
      onReorder={({ from, to }) => move(from, to)}
      renderItem={({ item, index }) => (
        <ReorderRow
          label={labelOf(item, index)}
          onMoveUp={index > 0 ? () => move(index, index - 1) : null}
        >
          {renderItem(item, index)}
        </ReorderRow>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      windowSize={windowSize}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: SPACE.lg },
  header: { marginBottom: SPACE.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  handle: {
    width: TOUCH_TARGET,
    minHeight: 56,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 6,
  },
});
