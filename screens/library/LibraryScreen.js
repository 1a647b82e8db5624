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

function Search() {
  return <SearchField value={useLibraryView((view) => view.query)} onChangeText={setQuery} />;
}

function Header() {
  const router = useRouter();
  const shelf = useLibraryView((view) => view.shelf);
  const toFolders = (
    <IconButton
      icon="folder-outline"
      variant="filled"
      tone="accent"
      label="Folders"
      onPress={() => router.push('/folders')}
    />
  );
  return (
    <View style={styles.header}>
      <TabTitle title="Library" actions={shelf === 'codes' ? toFolders : null} />
      <Search />
      <Segmented options={OPTIONS} value={shelf} onChange={setShelf} />
    </View>
  );
}

// One element for every render, so that a keystroke redraws only the field and the list.
const HEADER = <Header />;

function Shelf() {
  const { shelf, query, visit } = useLibraryView();
  const { List } = SHELVES[shelf];
  return <List key={visit} query={query} header={HEADER} />;
}

export default function LibraryScreen() {
  return (
    <TabPage scroll={false}>
      <Shelf />
    </TabPage>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, marginBottom: SPACE.md } });
