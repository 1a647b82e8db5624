import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import SceneNodes from './SceneNodes';

/** A scene as large as fits in `width` × `height`, centred. Without `height` its shape sets it. */
export default function SceneView({ scene, width, height = (width * scene.height) / scene.width }) {
  const scale = Math.min(width / scene.width, height / scene.height);
  return (
    <View style={[styles.frame, { width, height }]}>
      <Svg
        width={scene.width * scale}
        height={scene.height * scale}
        viewBox={`0 0 ${scene.width} ${scene.height}`}
        preserveAspectRatio="none"
      >
        <SceneNodes nodes={scene.nodes} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
