import { FlatList, StyleSheet } from 'react-native';
import Sheet from '../../components/Sheet';
import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { countOf } from '../../utils/words';
import ScanListActions from './ScanListActions';
import ScanRow from './ScanRow';

/** The codes collected while Keep scanning is on, in the order scanned. */
export default function CollectedSheet({ visible, collected, onShow, onClose }) {
  const { colors } = useTheme();
  return (
    <Sheet
      visible={visible}
      title={`${countOf(collected.length, 'code')} scanned`}
      subtitle="They are in your history too."
      tall
      scroll={false}
      onClose={onClose}
      footer={<ScanListActions found={collected} />}
    >
      <FlatList
        data={collected}
        keyExtractor={(_, index) => String(index)}
        style={{ backgroundColor: colors.page }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <ScanRow code={item} onPress={() => onShow(item)} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACE.lg, gap: SPACE.md } });
