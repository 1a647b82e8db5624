import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import SceneView from '../../components/SceneView';
import Tappable from '../../components/Tappable';
import { useTheme } from '../../contexts/theme';
import { useLoaded } from '../../hooks/useLoaded';
import { stickerScene } from '../../services/stickers/stickers';

function StickerTile({ sticker, size, onPress }) {
  const { id, name, recolorable } = sticker;
  const color = useTheme().colors.text;
  const { value: scene, error } = useLoaded(
    useCallback(() => stickerScene(id, { color }), [id, color]),
  );
  return (
    <Tappable
      label={recolorable ? `${name} icon` : name}
      onPress={() => onPress(sticker)}
      style={[styles.tile, { width: size, height: size }]}
    >
      {scene ? <SceneView scene={scene} width={size * (recolorable ? 0.62 : 0.76)} /> : null}
      {error ? <Icon name="alert-circle-outline" tone="muted" /> : null}
    </Tappable>
  );
}

export default memo(StickerTile);

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
