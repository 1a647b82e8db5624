import { StyleSheet, View, useWindowDimensions } from 'react-native';
import StoredImage from '../../components/StoredImage';
import Tappable from '../../components/Tappable';
import { MAX_PAGE_WIDTH, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { boundsOf } from '../../utils/scanning/foundCodes';
import CodeNumber, { colorOfCode } from './CodeNumber';

const SHARE_OF_SCREEN_HEIGHT = 0.42;
const BOX_MARGIN = 5;

/** A picture with a numbered box around each code. A box opens its code. */
export default function BoxedImage({ image, codes, onPress }) {
  const { colors } = useTheme();
  const screen = useWindowDimensions();
  const scale = Math.min(
    (Math.min(screen.width, MAX_PAGE_WIDTH) - 2 * SPACE.lg) / image.width,
    (screen.height * SHARE_OF_SCREEN_HEIGHT) / image.height,
  );
  const size = { width: image.width * scale, height: image.height * scale };

  function frameOf({ corners }) {
    const { left, top, right, bottom } = boundsOf(corners);
    return {
      left: left * scale - BOX_MARGIN,
      top: top * scale - BOX_MARGIN,
      width: (right - left) * scale + 2 * BOX_MARGIN,
      height: (bottom - top) * scale + 2 * BOX_MARGIN,
    };
  }

  return (
    <View style={[styles.stage, size]}>
      <StoredImage
        location={image.uri}
        label="The picture that was searched"
        style={[styles.picture, size, { backgroundColor: colors.switchOff }]}
      />
      {codes.map((code, index) => (
        <Tappable
          key={index}
          label={`Code ${index + 1} in the picture`}
          style={[styles.box, frameOf(code), { borderColor: colorOfCode(index) }]}
          onPress={() => onPress(code)}
        >
          <CodeNumber index={index} style={styles.number} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center' },
  picture: { borderRadius: RADIUS.button },
  box: { position: 'absolute', borderWidth: 3, borderRadius: RADIUS.badge },
  number: { position: 'absolute', left: -13, top: -13 },
});
