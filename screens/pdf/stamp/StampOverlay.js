import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import SceneView from '../../../components/SceneView';
import TouchArea from '../../../components/TouchArea';
import { SPACE, TOUCH_TARGET } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';
import { regionIn, shareOf } from '../../../utils/pdf/pageBoxes';
import { holds, placementOf, resizedTo } from '../../../utils/pdf/placement';

const HANDLE = 24;

/** The touch area passes the page's edges, so that a handle at an edge can still be held. */
const BLEED = SPACE.md;

/** Lies over a page of `size`. A tap or drag moves the stamp, and its corner resizes it. */
export default function StampOverlay({ size, scene, region, onChange }) {
  const { colors } = useTheme();
  const follow = useRef(null);
  const box = regionIn(size, region);
  const onPage = ({ x, y }) => shareOf(size, { x: x - BLEED, y: y - BLEED });

  function begin(touch) {
    const from = onPage(touch);
    const start = placementOf(region);
    const corner = { x: region.x + region.width, y: region.y + region.height };
    const distanceTo = ({ x, y }) =>
      Math.hypot((x - from.x) * size.width, (y - from.y) * size.height);
    const dragged = (anchor, to) => ({ x: anchor.x + to.x - from.x, y: anchor.y + to.y - from.y });

    if (distanceTo(corner) < Math.min(TOUCH_TARGET / 2, distanceTo(start))) {
      follow.current = (to) => resizedTo(dragged(corner, to), region);
      return;
    }
    const anchor = holds(region, from) ? start : from;
    follow.current = (to) => ({ ...start, ...dragged(anchor, to) });
    onChange(follow.current(from));
  }

  const frame = { left: BLEED + box.x, top: BLEED + box.y };
  return (
    <TouchArea
      label="Page to place it on"
      style={styles.area}
      onStart={begin}
      onMove={(touch) => onChange(follow.current(onPage(touch)))}
    >
      <View style={[styles.stamp, frame]}>
        <SceneView scene={scene} width={box.width} height={box.height} />
        <View style={[styles.outline, { borderColor: colors.accentFill }]} />
        <View style={[styles.handle, { backgroundColor: colors.accentFill }]}>
          <Icon name="resize" size={14} tone="onFill" />
        </View>
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: -BLEED },
  stamp: { position: 'absolute', pointerEvents: 'none' },
  outline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderStyle: 'dashed' },
  handle: {
    position: 'absolute',
    right: -HANDLE / 2,
    bottom: -HANDLE / 2,
    width: HANDLE,
    height: HANDLE,
    borderRadius: HANDLE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ scaleX: -1 }],
  },
});
