import { FlatList, StyleSheet } from 'react-native';
import Sheet from '../../../components/Sheet';
import { SPACE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';

/** A tall sheet that holds a list of cards. */
export default function ListSheet({ data, keyOf = (item) => item.id, renderItem, ...sheet }) {
  const { colors } = useTheme();
  return (
    <Sheet tall scroll={false} {...sheet}>
      <FlatList
        data={data}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        windowSize={5}
        style={{ backgroundColor: colors.page }}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACE.lg, gap: 10 } });
