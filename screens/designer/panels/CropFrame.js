import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import StoredImage from '../../../components/StoredImage';
import { OVERLAY } from '../../../constants/colors';
import { SPACE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';
import { distance } from '../../../utils/canvas/geometry';
import { draggedCrop } from '../../../utils/canvas/photoCrop';

const CORNERS = [
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
];
const REACH = 28;
const GRIP = 20;
// Room around the photo, so that a corner on its edge can be taken from outside.
const RIM = SPACE.lg;

/** A photo with its crop, as large as fits in `room`. */
export default function CropFrame({ photo, crop, room, onChange }) {
  const { colors } = useTheme();
  const drag = useRef(null);
  const scale = Math.min(room.width / photo.width, room.height / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const kept = {
    left: crop.x * width,
    top: crop.y * height,
    width: crop.width * width,
    height: crop.height * height,
  };
  const pointOf = ([sx, sy]) => [
    RIM + kept.left + ((sx + 1) / 2) * kept.width,
    RIM + kept.top + ((sy + 1) / 2) * kept.height,
  ];

  function grant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    const gap = (corner) => distance(pointOf(corner), [locationX, locationY]);
    const [corner] = CORNERS.filter((each) => gap(each) <= REACH).sort((a, b) => gap(a) - gap(b));
    drag.current = { from: crop, corner, x: pageX, y: pageY };
  }

  function move({ nativeEvent: { pageX, pageY } }) {
    const { from, corner, x, y } = drag.current;
    onChange(draggedCrop(from, corner, [(pageX - x) / width, (pageY - y) / height]));
  }

  // The scrim is the border of a box whose inside is the crop.
  const scrim = {
    width,
    height,
    borderLeftWidth: kept.left,
    borderTopWidth: kept.top,
    borderRightWidth: Math.max(0, width - kept.left - kept.width),
    borderBottomWidth: Math.max(0, height - kept.top - kept.height),
  };
  return (
    <View style={styles.frame}>
      <View>
        <StoredImage location={photo.uri} style={{ width, height }} />
        <View style={[styles.scrim, scrim]} />
        <View style={[styles.kept, kept]} />
      </View>
      {CORNERS.map((corner) => {
        const [x, y] = pointOf(corner);
        const look = { left: x - GRIP / 2, top: y - GRIP / 2, borderColor: colors.accentFill };
        return <View key={corner.join()} style={[styles.grip, look]} />;
      })}
      <View
        accessible
        role="img"
        aria-label="Crop frame"
        style={styles.glass}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grant}
        onResponderMove={move}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: RIM },
  scrim: { position: 'absolute', borderColor: OVERLAY.scrim },
  kept: { position: 'absolute', borderWidth: 2, borderColor: OVERLAY.text },
  grip: {
    position: 'absolute',
    width: GRIP,
    height: GRIP,
    borderRadius: GRIP / 2,
    borderWidth: 2,
    backgroundColor: OVERLAY.text,
  },
  glass: {
    position: 'absolute',
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
});
