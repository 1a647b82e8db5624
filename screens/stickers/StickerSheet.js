import { useCallback } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Sheet from '../../components/Sheet';
import { useLoaded } from '../../hooks/useLoaded';
import { loadStickerIndex } from '../../services/stickers/stickers';
import { settings } from '../../stores/settings';
import { withRecent } from '../../utils/stickers/stickerIndex';
import StickerBrowser from './StickerBrowser';

// Mounted only while the sheet shows, so that the manifest is not read before then.
function LoadedBrowser({ onPress }) {
  const { value: index, error } = useLoaded(loadStickerIndex);
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Stickers can't be loaded"
        hint={error.message}
      />
    );
  }
  return index ? (
    <StickerBrowser index={index} onPress={onPress} />
  ) : (
    <ActivityIndicator style={styles.fill} />
  );
}

export default function StickerSheet({ visible, onPick, onClose }) {
  const pick = useCallback(
    async ({ id, recolorable }) => {
      await onPick({ id, recolorable });
      settings.set({ recentStickers: withRecent(settings.get().recentStickers, id) });
    },
    [onPick],
  );
  return (
    <Sheet tall scroll={false} title="Stickers" visible={visible} onClose={onClose}>
      <LoadedBrowser onPress={pick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
