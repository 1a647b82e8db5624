import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import { codes } from '../stores/codes';
import { searchCodes } from '../utils/library/filters';
import CodeCard from './CodeCard';
import EmptyState from './EmptyState';
import SearchField from './SearchField';
import Sheet from './Sheet';

function Choices({ kind, onPick }) {
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const offered = codes.useAll().filter((code) => !kind || code.kind === kind);
  const empty =
    offered.length === 0
      ? { title: 'No codes yet', hint: 'Codes that you create or scan appear here.' }
      : { title: 'No matches', hint: 'Try another word.' };

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search codes" value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={searchCodes(offered, query)}
        renderItem={({ item }) => <CodeCard code={item} onPress={() => onPick(item)} />}
        ListEmptyComponent={<EmptyState icon="qr-code-outline" {...empty} />}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        style={{ backgroundColor: colors.page }}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

/** Picks a CodeItem from the Library, of any kind or of one `kind`. */
export default function CodePickerSheet({ visible, kind, onPick, onClose }) {
  return (
    <Sheet visible={visible} title="Choose a code" tall scroll={false} onClose={onClose}>
      <Choices kind={kind} onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  list: { flexGrow: 1, padding: SPACE.lg, gap: 10 },
});
