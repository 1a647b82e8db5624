import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import Segmented from '../../components/Segmented';
import TabPage from '../../components/TabPage';
import TabTitle from '../../components/TabTitle';
import { SPACE } from '../../constants/layout';
import { useLibraryView } from '../../stores/libraryView';
import DesignList from '../designer/DesignList';
import NoteList from '../text/NoteList';
import CodeList from './CodeList';

const SHELVES = {
  codes: { label: 'Codes', List: CodeList },
  designs: { label: 'Designs', List: DesignList },
  notes: { label: 'Notes', List: NoteList },
};

const OPTIONS = Object.entries(SHELVES).map(([value, { label }]) => ({ value, label }));

const setShelf = (shelf) => useLibraryView.setState({ shelf });
const setQuery = (query) => useLibraryView.setState({ query });

export default function LibraryScreen() {
  const router = useRouter();
  const { shelf, query } = useLibraryView();
  const { List } = SHELVES[shelf];

  const toFolders = (
    <IconButton
      icon="folder-outline"
      variant="filled"
      tone="accent"
      label="Folders"
      onPress={() => router.push('/folders')}
    />
  );
  const header = (
    <View style={styles.header}>
      <TabTitle title="Library" actions={shelf === 'codes' ? toFolders : null} />
      <SearchField value={query} onChangeText={setQuery} />
      <Segmented options={OPTIONS} value={shelf} onChange={setShelf} />
    </View>
  );

  return (
    <TabPage scroll={false}>
      <List query={query} header={header} />
    </TabPage>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, marginBottom: SPACE.md } });
