import { StyleSheet, View } from 'react-native';
import SceneView from '../../components/SceneView';
import { SHADOW } from '../../constants/layout';
import { WHITE } from '../../utils/colors/colors';
import { colorAt, loupeScene } from '../../utils/colors/sampling';

const SIZE = 96;
const RING = 7;
const LIFT = 22;
const DOT = 12;

/** A dot on `point`, and beside it, clear of the finger, the pixels there enlarged. */
export default function Loupe({ pixels, point, scale }) {
  const [x, y] = [(point.x + 0.5) * scale, (point.y + 0.5) * scale];
  const color = colorAt(pixels, point);
  const isOnLeft = x < (pixels.width * scale) / 2;
  const place =
    y > SIZE + LIFT
      ? {
          top: y - SIZE - LIFT,
          left: Math.max(0, Math.min(x - SIZE / 2, pixels.width * scale - SIZE)),
        }
      : { top: Math.max(0, y - SIZE / 2), left: isOnLeft ? x + LIFT : x - SIZE - LIFT };

  return (
    <>
      <View style={[styles.dot, { left: x - DOT / 2, top: y - DOT / 2, backgroundColor: color }]} />
      <View style={[styles.loupe, place, { backgroundColor: color }]}>
        <View style={styles.glass}>
          <SceneView scene={loupeScene(pixels, point)} width={SIZE - 2 * RING} />
        </View>
      </View>
    </>
  );
}

const floating = {
  position: 'absolute',
  pointerEvents: 'none',
  borderRadius: SIZE / 2,
  borderWidth: 2,
  borderColor: WHITE,
  ...SHADOW.floating,
};

const styles = StyleSheet.create({
  dot: { ...floating, width: DOT, height: DOT },
  loupe: { ...floating, width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  glass: { borderRadius: SIZE / 2, overflow: 'hidden' },
});
