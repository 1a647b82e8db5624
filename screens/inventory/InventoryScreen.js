import { useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import SearchField from '../../components/SearchField';
import SwipeList from '../../components/SwipeList';
import { SPACE } from '../../constants/layout';
import { useSearch } from '../../hooks/useSearch';
import { tempFile } from '../../services/files/media';
import { shareFile } from '../../stores/deliver';
import { inventory } from '../../stores/inventory';
import { showUndoToast } from '../../stores/overlays';
import { nameOf } from '../../utils/inventory/itemForm';
import { createSearch } from '../../utils/search';
import { countOf } from '../../utils/words';
import ItemCard from './ItemCard';
import ItemSheet from './ItemSheet';

const searchItems = createSearch((item) => `${item.name} ${item.barcode} ${item.location ?? ''}`);

async function exportCsv() {
  const { inventoryCsv } = await import('../../utils/inventory/inventoryCsv');
  await shareFile(await tempFile('Inventory.csv', inventoryCsv(inventory.all())));
}

export default function InventoryScreen() {
  const router = useRouter();
  const items = inventory.useAll();
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState(null);
  const { found, rows } = useSearch(searchItems, items, query);
  const renderItem = useCallback(
    (item) => <ItemCard item={item} onPress={() => setEditing(item)} />,
    [],
  );
  const units = found.reduce((sum, item) => sum + item.quantity, 0);

  function add() {
    setQuery('');
    setEditing({});
  }

  function remove(item) {
    setEditing(null);
    showUndoToast('Item deleted', inventory.remove(item.id), nameOf(item));
  }

  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label="Export CSV"
        tone="accent"
        disabled={items.length === 0}
        onPress={exportCsv}
      />
      <IconButton icon="add" size={26} label="New item" tone="accent" onPress={add} />
    </>
  );
  const header = (
    <View style={styles.header}>
      <SearchField label="Search inventory" value={query} onChangeText={setQuery} />
      <AppText variant="caption" tone="muted">
        {countOf(found.length, 'item')} · {countOf(units, 'unit')}
      </AppText>
    </View>
  );
  const empty =
    items.length === 0 ? (
      <EmptyState
        icon="cube-outline"
        title="No stock yet"
        hint="Scan a barcode, or add an item by hand."
        action={{
          title: 'Add item',
          icon: 'add',
          variant: 'tinted',
          onPress: add,
        }}
      />
    ) : (
      <EmptyState icon="search" title="No matches" hint="Try a name, a barcode or a location." />
    );

  return (
    <Page
      title="Inventory"
      scroll={false}
      actions={actions}
      footer={
        <Button
          title="Scan stock"
          icon="scan"
          grow
          onPress={() => router.push('/inventory/scan')}
        />
      }
    >
      <SwipeList
        data={rows}
        header={items.length > 0 ? header : null}
        empty={empty}
        labelOf={nameOf}
        onDelete={remove}
        renderItem={renderItem}
      />
      {editing ? (
        <ItemSheet item={editing} onDelete={remove} onClose={() => setEditing(null)} />
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md } });
