import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import StoredImage from '../../components/StoredImage';
import { RADIUS } from '../../constants/layout';
import { BOX_COLORS } from '../../constants/text';
import { useTheme } from '../../contexts/theme';
import { angleOf, heightOf, pointIn, widthOf } from '../../utils/text/boxes';

const HEIGHT = 84;
const WORD_HEIGHT = 40;
const WIDEST_WORD = 0.85;
const RING_GAP = 4;

/** The page's picture, enlarged and turned so that the word in `box` is upright in the middle. */
export default function WordCloseUp({ page, box }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const zoom = Math.min(WORD_HEIGHT / heightOf(box), (WIDEST_WORD * width) / widthOf(box));
  const [x, y] = pointIn(box, 0.5, 0.5);

  // Laid out at one pixel of the picture to one of the screen, it is decoded with all its detail.
  const density = PixelRatio.get();
  const picture = {
    position: 'absolute',
    left: (width - page.width / density) / 2,
    top: (HEIGHT - page.height / density) / 2,
    width: page.width / density,
    height: page.height / density,
    transform: [
      { rotate: `${-angleOf(box)}rad` },
      { scale: zoom * density },
      { translateX: (page.width / 2 - x) / density },
      { translateY: (page.height / 2 - y) / density },
    ],
  };
  const ring = {
    width: widthOf(box) * zoom + 3 * RING_GAP,
    height: heightOf(box) * zoom + RING_GAP,
  };

  return (
    <View
      accessible
      role="img"
      aria-label="The word in the picture"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: colors.field }]}
    >
      {width > 0 ? <StoredImage location={page.imageUri} style={picture} /> : null}
      <View style={[styles.ring, ring]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  ring: { borderWidth: 2, borderRadius: RADIUS.badge, borderColor: BOX_COLORS.doubt },
});
