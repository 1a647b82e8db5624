import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { WHITE } from '../../utils/colors/colors';
import Icon from '../Icon';
import SceneView from '../SceneView';

/** A preview's scene on white, as the scan check sees it, fitted to a box. A sample is faded. */
export default function PreviewPicture({ preview, width, height }) {
  const { scene, error, isFaded } = preview;
  const { colors } = useTheme();
  const scale = scene && Math.min(width / scene.width, height / scene.height);
  const paper = { backgroundColor: WHITE, outlineColor: colors.border };
  return (
    <View style={[styles.box, { width, height }, !scene && { backgroundColor: colors.field }]}>
      {scene ? (
        <View style={[styles.paper, paper]}>
          <View style={isFaded && styles.faded}>
            <SceneView scene={scene} width={scene.width * scale} />
          </View>
        </View>
      ) : null}
      {error ? <Icon name="close-circle-outline" size={32} tone="muted" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
  paper: { borderRadius: RADIUS.chip, overflow: 'hidden', outlineWidth: 1, outlineStyle: 'solid' },
  faded: { opacity: 0.25 },
});
