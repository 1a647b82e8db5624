import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import CodeCard from '../../components/CodeCard';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import SwipeList from '../../components/SwipeList';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { toggleFavorite } from '../../stores/codeActions';
import { codes } from '../../stores/codes';
import { folders } from '../../stores/folders';
import { filtersWith, searchCodes, titleOf } from '../../utils/library/filters';
import { countOf } from '../../utils/words';
import { deleteCode } from './deleteCode';
import NoCodes from './NoCodes';
import SelectionBar, { SELECTION_BAR_HEIGHT } from './SelectionBar';
import StarButton from './StarButton';

export default function CodeList({ query, header }) {
  const router = useRouter();
  const clearance = useTabBarClearance();
  const allCodes = codes.useAll();
  const allFolders = folders.useAll();
  const [wantedId, setWantedId] = useState('all');
  const [selection, setSelection] = useState(null);

  const filters = useMemo(() => filtersWith(allFolders), [allFolders]);
  const filterId = filters[wantedId] ? wantedId : 'all';
  const options = useMemo(
    () =>
      Object.entries(filters).map(([value, { label, icon, keeps }]) => ({
        value,
        label,
        icon,
        count: allCodes.filter(keeps).length,
      })),
    [filters, allCodes],
  );
  const shown = searchCodes(allCodes.filter(filters[filterId].keeps), query);
  const selectedIds = selection
    ? shown.filter((code) => selection.has(code.id)).map((code) => code.id)
    : [];

  function toggleSelected({ id }) {
    const next = new Set(selection);
    if (!next.delete(id)) next.add(id);
    setSelection(next);
  }

  function renderCode(code) {
    if (selection) {
      const isSelected = selection.has(code.id);
      const tick = (
        <IconButton
          aria-hidden
          icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isSelected ? 'accent' : 'muted'}
          repeatable
          onPress={() => toggleSelected(code)}
        />
      );
      return (
        <CodeCard
          code={code}
          role="checkbox"
          aria-checked={isSelected}
          repeatable
          trailing={tick}
          onPress={() => toggleSelected(code)}
        />
      );
    }
    return (
      <CodeCard
        code={code}
        trailing={<StarButton code={code} />}
        onPress={() => router.push({ pathname: '/code', params: { id: code.id } })}
        onLongPress={() => toggleSelected(code)}
      />
    );
  }

  const controls = (
    <View>
      <ChipGroup scroll options={options} value={filterId} onChange={setWantedId}>
        <Chip label="Folders" icon="create-outline" onPress={() => router.push('/folders')} />
      </ChipGroup>
      <Inline gap={0} style={styles.summary}>
        <AppText variant="label" tone="muted" style={styles.count}>
          {selection ? `${selectedIds.length} selected` : countOf(shown.length, 'code')}
        </AppText>
        {selection ? (
          <Button
            title="Select all"
            variant="plain"
            compact
            onPress={() => setSelection(new Set(shown.map((code) => code.id)))}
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
        data={shown}
        extraData={selection}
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
