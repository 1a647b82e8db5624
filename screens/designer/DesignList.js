import { useIsFocused, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import StoredImage from '../../components/StoredImage';
import SwipeList from '../../components/SwipeList';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { deleteDesign, duplicateDesign, refreshThumbnail } from '../../stores/designActions';
import { designs } from '../../stores/designs';
import { showToast, showUndoToast } from '../../stores/overlays';
import { createSearch } from '../../utils/search';
import { whenText } from '../../utils/words';

const THUMBNAIL = 64;

const searchDesigns = createSearch(({ name }) => name);

async function remove({ id, name }) {
  showUndoToast('Design deleted', await deleteDesign(id), name);
}

async function duplicate(design) {
  await duplicateDesign(design);
  showToast('Design duplicated');
}

function Thumbnail({ design: { id, thumbUri, updatedAt } }) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();

  useEffect(() => {
    // A design that can't be drawn keeps its icon, and opening it says why.
    if (isFocused) refreshThumbnail(id).catch(() => {});
  }, [isFocused, id, updatedAt]);

  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.field }]}>
      {thumbUri ? (
        <StoredImage location={thumbUri} style={styles.picture} />
      ) : (
        <Icon name="color-wand-outline" size={24} tone="muted" />
      )}
    </View>
  );
}

function DesignCard({ design }) {
  const router = useRouter();
  const { id, name, width, height, animated, updatedAt } = design;
  return (
    <ListCard
      title={name}
      leading={<Thumbnail design={design} />}
      badges={
        <>
          <Badge label={`${width} × ${height}`} tone="pink" />
          {animated ? <Badge label="Animated" icon="play" tone="purple" /> : null}
        </>
      }
      caption={whenText(updatedAt)}
      onPress={() => router.push({ pathname: '/designer', params: { id } })}
      trailing={
        <IconButton
          icon="copy-outline"
          size={20}
          tone="muted"
          label={`Duplicate ${name}`}
          onPress={() => duplicate(design)}
        />
      }
    />
  );
}

/** The Library's designs whose names match `query`, the last edited first. */
export default function DesignList({ query = '', header }) {
  const router = useRouter();
  const bottomPadding = useTabBarClearance();
  const all = designs.useAll();
  const shown = [...searchDesigns(all, query)].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));

  const empty =
    all.length > 0 ? (
      <EmptyState icon="search-outline" title="No designs found" hint="Try another name." />
    ) : (
      <EmptyState
        icon="color-wand-outline"
        title="No designs yet"
        hint="Your cards and posters are kept here."
        action={{ title: 'Create design', icon: 'add', onPress: () => router.push('/designer') }}
      />
    );

  return (
    <SwipeList
      data={shown}
      renderItem={(design) => <DesignCard design={design} />}
      labelOf={({ name }) => name}
      onDelete={remove}
      header={header}
      empty={empty}
      bottomPadding={bottomPadding}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  picture: { width: THUMBNAIL, height: THUMBNAIL },
});
