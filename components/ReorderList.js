import { memo, useCallback, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Icon from './Icon';
import IconButton from './IconButton';

const ReorderRow = memo(function ReorderRow({ item, index, label, renderItem, move }) {
  const { colors } = useTheme();
  const startDrag = useReorderableDrag();
  return (
    <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Pressable aria-label={`Drag ${label}`} onPressIn={startDrag} style={styles.handle}>
        <Icon name="reorder-three" size={24} tone="muted" />
      </Pressable>
      <View style={styles.content}>{renderItem(item, index)}</View>
      <IconButton
        icon="arrow-up"
        size={20}
        tone="muted"
        label={`Move ${label} up`}
        disabled={index === 0}
        repeatable
        onPress={() => move(index, index - 1)}
      />
    </View>
  );
});

/**
 * Rows that are reordered by their handle, or by a button for those who can't drag. `onChange` gets
 * the whole new list. `renderItem(item, index)` fills a horizontal row; items need an `id`.
 */
export default function ReorderList({
  data,
  onChange,
  renderItem,
  labelOf,
  header,
  footer,
  empty,
}) {
  // With a steady `move` and a steady `renderItem`, only the rows that change render.
  const latest = useRef();
  useEffect(() => {
    latest.current = (from, to) => onChange(reorderItems(data, from, to));
  });
  const move = useCallback((from, to) => latest.current(from, to), []);
  return (
    <ReorderableList
      data={data}
      keyExtractor={(item) => item.id}
      onReorder={({ from, to }) => move(from, to)}
      renderItem={({ item, index }) => (
        <ReorderRow {...{ item, index, renderItem, move }} label={labelOf(item, index)} />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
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
