import { StyleSheet, View, useWindowDimensions } from 'react-native';
import StoredImage from '../../components/StoredImage';
import TouchArea from '../../components/TouchArea';
import { MAX_PAGE_WIDTH, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { WHITE } from '../../utils/colors/colors';
import { pointUnder } from '../../utils/colors/sampling';
import Loupe from './Loupe';

const HEIGHT_SHARE = 0.4;

/** The picture, on which a tap or a drag moves the loupe. */
export default function SamplingStage({ picture: { uri, pixels }, point, onMove }) {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const width = Math.min(window.width, MAX_PAGE_WIDTH) - 2 * SPACE.lg;
  const height = window.height * HEIGHT_SHARE;
  const scale = Math.min(width / pixels.width, height / pixels.height);
  const size = { width: pixels.width * scale, height: pixels.height * scale };

  const follow = (touch) => onMove(pointUnder(touch, pixels, scale));

  return (
    <View style={[styles.stage, { backgroundColor: colors.field }]}>
      <TouchArea
        label="Picture to pick colours from"
        onStart={follow}
        onMove={follow}
        style={[styles.paper, size]}
      >
        <StoredImage location={uri} style={[styles.picture, size]} />
        <Loupe pixels={pixels} point={point} scale={scale} />
      </TouchArea>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { minHeight: 140, alignItems: 'center', justifyContent: 'center', padding: SPACE.sm },
  paper: { backgroundColor: WHITE },
  picture: { pointerEvents: 'none' },
});
