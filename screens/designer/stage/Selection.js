import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { OVERLAY, PALETTES } from '../../../constants/colors';
import { RADIUS, SHADOW, SPACE } from '../../../constants/layout';
import { selectedLayerOf, useDesigner, useLiveCanvas } from '../../../stores/designer';
import { hapticTick } from '../../../stores/haptics';
import { frameOf, handlesOf } from '../../../utils/canvas/handles';

// These lie on the design, which does not follow the theme.
const { accentFill: FRAME_COLOR, pink: GUIDE_COLOR, card: HANDLE_COLOR } = PALETTES.light;

function handleSize({ kind, direction }) {
  if (kind === 'side') return direction[0] === 0 ? [20, 8] : [8, 20];
  return kind === 'turn' ? [28, 28] : [14, 14];
}

function Handle({ handle, rotation }) {
  const [width, height] = handleSize(handle);
  const transform = [
    { translateX: handle.point[0] - width / 2 },
    { translateY: handle.point[1] - height / 2 },
    { rotate: `${rotation}deg` },
  ];
  return (
    <View testID={`handle-${handle.name}`} style={[styles.handle, { width, height, transform }]}>
      {handle.kind === 'turn' ? <Icon name="sync" size={16} color={FRAME_COLOR} /> : null}
    </View>
  );
}

function Guide({ line }) {
  useEffect(() => {
    hapticTick();
  }, []);
  return <View testID="guide" style={[styles.guide, line]} />;
}

/** The frame and handles of the selected layer, and the guides and angle of a gesture. */
export default function Selection({ view, stage, page }) {
  const selected = useDesigner(selectedLayerOf);
  const gesture = useLiveCanvas((live) => live.gesture);
  const layer = gesture?.layer ?? selected;
  if (!layer) return null;

  const { x, y, w, h, rotation } = frameOf(layer, view);
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${rotation}deg` }];
  const isInert = layer.locked || layer.hidden;
  const guides = gesture?.guides ?? {};
  const handles = gesture?.guides || isInert ? [] : handlesOf(layer, view, stage);
  return (
    <>
      {guides.x === undefined ? null : (
        <Guide line={{ ...page, left: page.left + guides.x * view.scale, width: 1 }} />
      )}
      {guides.y === undefined ? null : (
        <Guide line={{ ...page, top: page.top + guides.y * view.scale, height: 1 }} />
      )}
      <View
        testID="selection"
        style={[styles.frame, isInert && styles.inert, { width: w, height: h, transform }]}
      />
      {handles.map((handle) => (
        <Handle key={handle.name} handle={handle} rotation={rotation} />
      ))}
      {gesture?.isTurning ? (
        <View style={styles.angle}>
          <AppText variant="label" tone="onFill">{`${Math.round(rotation)}°`}</AppText>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  // The white outline keeps it visible on a blue design.
  frame: {
    position: 'absolute',
    borderWidth: 1.5,
    borderColor: FRAME_COLOR,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: HANDLE_COLOR,
  },
  inert: { borderStyle: 'dashed' },
  guide: { position: 'absolute', backgroundColor: GUIDE_COLOR },
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: FRAME_COLOR,
    backgroundColor: HANDLE_COLOR,
    ...SHADOW.row,
  },
  angle: {
    alignSelf: 'center',
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY.panel,
  },
});
