import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useGridColumns } from '../../hooks/useGridColumns';
import StickerTile from './StickerTile';

/** Only the rows near the screen are drawn, so only their packs are read. */
export default function StickerGrid({ stickers, empty, onPress }) {
  const { columns, tileWidth: size } = useGridColumns(62, 0);
  return (
    <FlatList
      key={columns}
      data={stickers}
      numColumns={columns}
      renderItem={({ item }) => <StickerTile sticker={item} size={size} onPress={onPress} />}
      getItemLayout={(_, row) => ({ length: size, offset: size * row, index: row })}
      ListEmptyComponent={empty}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
