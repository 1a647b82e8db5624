import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { WHITE } from '../../utils/colors/colors';
import { chequers } from '../../utils/scene/chequers';
import Icon from '../Icon';
import SceneView from '../SceneView';

const onChequers = (scene) =>
  scene.nodes[0]?.isBackground ? scene : { ...scene, nodes: [...chequers(scene), ...scene.nodes] };

/** A preview's scene, on chequers if it is transparent, fitted to a box. A sample is faded. */
export default memo(function PreviewPicture({ scene, error, isFaded, width, height }) {
  const { colors } = useTheme();
  const shown = useMemo(() => scene && onChequers(scene), [scene]);
  const scale = scene && Math.min(width / scene.width, height / scene.height);
  return (
    <View style={[styles.box, { width, height }, !scene && { backgroundColor: colors.field }]}>
      {scene ? (
        <View style={[styles.paper, { backgroundColor: WHITE, outlineColor: colors.border }]}>
          <View style={isFaded && styles.faded}>
            <SceneView scene={shown} width={scene.width * scale} />
          </View>
        </View>
      ) : null}
      {error ? <Icon name="close-circle-outline" size={32} tone="muted" /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
  paper: { borderRadius: RADIUS.chip, overflow: 'hidden', outlineWidth: 1, outlineStyle: 'solid' },
  faded: { opacity: 0.25 },
});
