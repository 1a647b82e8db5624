import { useMemo, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import SearchField from '../../components/SearchField';
import Segmented from '../../components/Segmented';
import { SPACE } from '../../constants/layout';
import { OWN_CATEGORY, TEMPLATE_CATEGORIES } from '../../constants/templates';
import { useGridColumns } from '../../hooks/useGridColumns';
import { useLoaded } from '../../hooks/useLoaded';
import { listTemplates } from '../../services/templates/templates';
import { templates } from '../../stores/templates';
import { filterTemplates, ownEntry } from '../../utils/templates/templateList';
import TemplateTile from './TemplateTile';

const NO_FILTER = { query: '', category: null, animated: null };

const KINDS = [
  { value: null, label: 'Both' },
  { value: false, label: 'Static' },
  { value: true, label: 'Animated' },
];

function categoryOptions(offered) {
  const used = TEMPLATE_CATEGORIES.filter(({ id }) => offered.some((t) => t.category === id));
  return [{ id: null, label: 'All' }, OWN_CATEGORY, ...used].map(({ id, label }) => ({
    value: id,
    label,
  }));
}

/** Search, filters and a grid of templates, the user's own first. `onPress` must be memoised. */
export default function TemplateBrowser({ onlyWithQr, onPress }) {
  const { value: builtIn, error, isLoading } = useLoaded(listTemplates);
  const own = templates.useAll();
  const [filter, setFilter] = useState(NO_FILTER);
  const { columns, tileWidth } = useGridColumns(150, SPACE.md);
  const list = useRef(null);

  const offered = useMemo(
    () => [...own.map(ownEntry), ...(builtIn ?? [])].filter(({ hasQr }) => hasQr || !onlyWithQr),
    [own, builtIn, onlyWithQr],
  );
  const shown = useMemo(() => filterTemplates(offered, filter), [offered, filter]);

  function changeFilter(changes) {
    setFilter({ ...filter, ...changes });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEmpty() {
    if (isLoading) return <ActivityIndicator style={styles.fill} />;
    if (error)
      return <Notice tone="danger" title="Templates can't be loaded" message={error.message} />;
    const hasNoneSaved = filter.category === OWN_CATEGORY.id && own.length === 0;
    return (
      <EmptyState
        icon={hasNoneSaved ? 'bookmark-outline' : 'search-outline'}
        title={hasNoneSaved ? 'No templates of your own yet' : 'No templates match'}
        hint={
          hasNoneSaved
            ? 'In the Designer, choose Save as Template to keep a design here.'
            : 'Try another word or category.'
        }
        action={{ title: 'Show all templates', onPress: () => changeFilter(NO_FILTER) }}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.filters}>
        <SearchField
          label="Search templates"
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
        />
        <ChipGroup
          scroll
          options={categoryOptions(offered)}
          value={filter.category}
          onChange={(category) => changeFilter({ category })}
        />
      </View>
      <FlatList
        ref={list}
        key={columns}
        data={shown}
        numColumns={columns}
        renderItem={({ item }) => (
          <TemplateTile template={item} width={tileWidth} onPress={onPress} />
        )}
        ListHeaderComponent={
          <Segmented
            options={KINDS}
            value={filter.animated}
            onChange={(animated) => changeFilter({ animated })}
          />
        }
        ListEmptyComponent={renderEmpty()}
        initialNumToRender={4}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.grid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.sm },
  grid: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl, gap: SPACE.md },
  row: { gap: SPACE.md },
});
