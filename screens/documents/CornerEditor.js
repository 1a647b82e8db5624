import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import StoredImage from '../../components/StoredImage';
import { OVERLAY } from '../../constants/colors';
import { TOUCH_TARGET } from '../../constants/layout';
import { moveCorner } from '../../utils/documents/corners';
import { rectPath } from '../../utils/scene/nodes';
import CornerHandle from './CornerHandle';

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
// Room for a whole handle around a corner on the photo's edge.
const MARGIN = TOUCH_TARGET / 2;

/** The photo with the page's outline on it. `onChange(corners)` is called when a drag ends. */
export default function CornerEditor({ page, onChange }) {
  const [stage, setStage] = useState(null);
  const [dragged, setDragged] = useState(null);
  const corners = dragged ?? page.corners;

  function renderPhoto() {
    const scale = Math.min(
      (stage.width - 2 * MARGIN) / page.width,
      (stage.height - 2 * MARGIN) / page.height,
    );
    const size = { width: page.width * scale, height: page.height * scale };
    const [left, top] = [(stage.width - size.width) / 2, (stage.height - size.height) / 2];
    const outline = `M${corners.map(([x, y]) => `${x * scale} ${y * scale}`).join('L')}z`;
    const moved = (index, [dx, dy]) => {
      const [x, y] = page.corners[index];
      return moveCorner({ ...page, corners }, index, [x + dx / scale, y + dy / scale]);
    };

    return (
      <>
        <View accessible role="img" aria-label="The photo" style={[styles.photo, { left, top }]}>
          <StoredImage location={page.imageUri} style={size} />
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <Path
              d={rectPath(0, 0, size.width, size.height) + outline}
              fill={OVERLAY.scrim}
              fillRule="evenodd"
            />
            <Path d={outline} fill="none" stroke={OVERLAY.highlight} strokeWidth={2} />
          </Svg>
        </View>
        {corners.map(([x, y], index) => (
          <CornerHandle
            key={CORNER_NAMES[index]}
            label={`${CORNER_NAMES[index]} corner`}
            x={left + x * scale}
            y={top + y * scale}
            onDrag={(offset) => setDragged(moved(index, offset))}
            onDrop={(offset) => {
              onChange(moved(index, offset));
              setDragged(null);
            }}
          />
        ))}
      </>
    );
  }

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      {stage ? renderPhoto() : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, userSelect: 'none' },
  photo: { position: 'absolute', pointerEvents: 'none' },
});
