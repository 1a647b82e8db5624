import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { PALETTES } from '../../constants/colors';

// The light palette's tones are dark enough to carry white, and do not change over a picture.
const COLORS = ['accentFill', 'pink', 'successFill', 'purple', 'warning', 'teal', 'indigo'].map(
  (tone) => PALETTES.light[tone],
);

export const colorOfCode = (index) => COLORS[index % COLORS.length];

/** The mark that ties a code's box on the picture to its row in the list. */
export default function CodeNumber({ index, style }) {
  return (
    <View style={[styles.circle, { backgroundColor: colorOfCode(index) }, style]}>
      <AppText variant="badge" tone="onFill">
        {index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
