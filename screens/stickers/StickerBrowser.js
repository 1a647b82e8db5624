import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/SearchField';
import Segmented from '../../components/Segmented';
import { SPACE } from '../../constants/layout';
import { settings } from '../../stores/settings';
import { searchStickers } from '../../utils/stickers/stickerIndex';
import { countOf } from '../../utils/words';
import StickerGrid from './StickerGrid';

const RECENT = 'recent';

const KINDS = [
  { value: false, label: 'Colour' },
  { value: true, label: 'Icons' },
];

/** Browses by kind and category, or searches everything. `onPress` must be memoised. */
export default function StickerBrowser({ index, onPress }) {
  // Read once, so that the grid does not shift under a finger that is picking from it.
  const [recent] = useState(() =>
    settings
      .get()
      .recentStickers.map((id) => index.byId.get(id))
      .filter(Boolean),
  );
  const [query, setQuery] = useState('');
  const [showsIcons, setShowsIcons] = useState(false);
  const [category, setCategory] = useState(recent.length > 0 ? RECENT : index.categories[0].id);
  const sought = useDeferredValue(query.trim());

  const stickers = useMemo(() => {
    if (sought) return searchStickers(index, sought);
    return category === RECENT ? recent : index.stickers.filter((s) => s.category === category);
  }, [index, sought, category, recent]);

  const categoriesOf = (icons) =>
    index.categories.filter(({ recolorable }) => recolorable === icons);
  const chips = [
    ...(recent.length > 0 ? [{ value: RECENT, label: 'Recent', icon: 'time-outline' }] : []),
    ...categoriesOf(showsIcons).map(({ id, label }) => ({ value: id, label })),
  ];

  function changeKind(icons) {
    setShowsIcons(icons);
    setCategory(categoriesOf(icons)[0].id);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.filters}>
        <SearchField label="Search stickers" value={query} onChangeText={setQuery} />
        {sought ? (
          <AppText variant="caption" tone="muted" aria-live="polite">
            {countOf(stickers.length, 'sticker')}
          </AppText>
        ) : (
          <>
            <Segmented options={KINDS} value={showsIcons} onChange={changeKind} />
            <ChipGroup
              key={showsIcons}
              scroll
              options={chips}
              value={category}
              onChange={setCategory}
            />
          </>
        )}
      </View>
      <StickerGrid
        key={sought ? 'results' : category}
        stickers={stickers}
        onPress={onPress}
        empty={
          <EmptyState
            icon="search-outline"
            title="No stickers match"
            hint="Try a simpler word, such as heart, food or arrow."
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.sm },
});
