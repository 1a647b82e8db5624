import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import StoredImage from '../../components/StoredImage';
import { TOUCH_TARGET } from '../../constants/layout';
import { BOX_COLORS } from '../../constants/text';
import { distanceToBox } from '../../utils/text/boxes';
import { tapPoint } from './tapPoint';

/** A page with a box on each line. Lines are thinner than a thumb, so a tap takes the nearest. */
export default function BoxedPicture({ page, width, activeLine, doubtfulWords, onPickLine }) {
  const scale = width / page.width;
  const size = { width, height: page.height * scale };
  const lines = (page.blocks ?? []).flatMap((block) => block.lines);
  const doubts = lines.flatMap((line) => line.words).filter((word) => doubtfulWords.has(word));
  const pathOf = (items) =>
    items.map(({ box }) => `M${box.flat().map((value) => (value * scale).toFixed(1))}Z`).join('');

  function pickNearest({ nativeEvent }) {
    const point = tapPoint(nativeEvent).map((value) => value / scale);
    const distances = lines.map((line) => distanceToBox(point, line.box) * scale);
    const least = Math.min(...distances);
    if (least < TOUCH_TARGET / 2) onPickLine(lines[distances.indexOf(least)]);
  }

  return (
    <Pressable role="img" aria-label="The picture, with a box on each line" onPress={pickNearest}>
      <View pointerEvents="none">
        <StoredImage location={page.imageUri} style={size} />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Path
            d={pathOf(lines)}
            fill={BOX_COLORS.line}
            fillOpacity={0.07}
            stroke={BOX_COLORS.line}
            strokeOpacity={0.6}
            strokeWidth={0.75}
          />
          <Path d={pathOf(doubts)} fill={BOX_COLORS.doubt} fillOpacity={0.4} />
          {activeLine ? (
            <Path
              d={pathOf([activeLine])}
              fill={BOX_COLORS.line}
              fillOpacity={0.15}
              stroke={BOX_COLORS.line}
              strokeWidth={2}
            />
          ) : null}
        </Svg>
      </View>
    </Pressable>
  );
}
