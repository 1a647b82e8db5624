import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import SwipeList from '../../components/SwipeList';
import { useSearch } from '../../hooks/useSearch';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { toggleFavorite } from '../../stores/codeActions';
import { codes } from '../../stores/codes';
import { folders } from '../../stores/folders';
import { useLibraryView } from '../../stores/libraryView';
import { filtersWith, searchCodes, titleOf } from '../../utils/library/filters';
import { countOf } from '../../utils/words';
import CodeRow from './CodeRow';
import { deleteCode } from './deleteCode';
import FilterChips from './FilterChips';
import NoCodes from './NoCodes';
import SelectionBar, { SELECTION_BAR_HEIGHT } from './SelectionBar';

function toggled(selection, id) {
  const next = new Set(selection);
  if (!next.delete(id)) next.add(id);
  return next;
}

export default function CodeList({ query, header }) {
  const clearance = useTabBarClearance();
  const allCodes = codes.useAll();
  const allFolders = folders.useAll();
  const wantedId = useLibraryView((view) => view.filterId);
  const [selection, setSelection] = useState(null);

  const filters = useMemo(() => filtersWith(allFolders), [allFolders]);
  const filterId = filters[wantedId] ? wantedId : 'all';
  const filtered = useMemo(
    () => allCodes.filter(filters[filterId].keeps),
    [allCodes, filters, filterId],
  );
  const { found, rows } = useSearch(searchCodes, filtered, query);
  const selectedIds = selection
    ? found.filter((code) => selection.has(code.id)).map((code) => code.id)
    : [];

  const renderCode = useCallback(
    (code) => (
      <CodeRow
        code={code}
        isSelected={selection?.has(code.id)}
        onSelect={(id) => setSelection((now) => toggled(now, id))}
      />
    ),
    [selection],
  );

  const controls = (
    <View>
      <FilterChips filters={filters} filterId={filterId} codes={allCodes} />
      <Inline gap={0} style={styles.summary}>
        <AppText variant="label" tone="muted" style={styles.count}>
          {selection ? `${selectedIds.length} selected` : countOf(found.length, 'code')}
        </AppText>
        {selection ? (
          <Button
            title="Select all"
            variant="plain"
            compact
            onPress={() => setSelection(new Set(found.map((code) => code.id)))}
          />
        ) : null}
        <Button
          title={selection ? 'Done' : 'Select'}
          variant="plain"
          compact
          repeatable
          onPress={() => setSelection(selection ? null : new Set())}
        />
      </Inline>
    </View>
  );

  return (
    <>
      <SwipeList
        data={rows}
        header={
          <>
            {header}
            {allCodes.length > 0 ? controls : null}
          </>
        }
        empty={
          <NoCodes
            isLibraryEmpty={allCodes.length === 0}
            isSearching={query.trim() !== ''}
            filterId={filterId}
          />
        }
        renderItem={renderCode}
        labelOf={titleOf}
        onDelete={deleteCode}
        onFavorite={toggleFavorite}
        bottomPadding={clearance + (selection ? SELECTION_BAR_HEIGHT : 0)}
      />
      {selection ? <SelectionBar ids={selectedIds} onDone={() => setSelection(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: -10, marginRight: -12 },
  count: { flex: 1 },
});
