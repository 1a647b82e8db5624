import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SearchField from '../../components/SearchField';
import Segmented from '../../components/Segmented';
import TabPage from '../../components/TabPage';
import TabTitle from '../../components/TabTitle';
import { SPACE } from '../../constants/layout';
import DesignList from '../designer/DesignList';
import NoteList from '../text/NoteList';
import CodeList from './CodeList';

const SHELVES = {
  codes: { label: 'Codes', List: CodeList },
  designs: { label: 'Designs', List: DesignList },
  notes: { label: 'Notes', List: NoteList },
};

const OPTIONS = Object.entries(SHELVES).map(([value, { label }]) => ({ value, label }));

export default function LibraryScreen() {
  const [shelf, setShelf] = useState('codes');
  const [query, setQuery] = useState('');
  const { List } = SHELVES[shelf];

  const header = (
    <View style={styles.header}>
      <TabTitle title="Library" />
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
