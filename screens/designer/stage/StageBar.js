import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import Tappable from '../../../components/Tappable';
import { ZOOM } from '../../../constants/designer';
import { SPACE, TOUCH_TARGET } from '../../../constants/layout';
import { openTool, useDesigner, useLiveCanvas } from '../../../stores/designer';
import { setPlaying } from '../../../stores/layerActions';
import { WHOLE_CANVAS, movedCamera } from '../../../utils/canvas/viewport';
import ScanStatus from './ScanStatus';

function ZoomButtons({ stage }) {
  const zoom = useLiveCanvas(({ camera }) => camera.zoom);
  const zoomBy = (factor) => () =>
    useLiveCanvas.setState(({ camera }) => ({
      camera: movedCamera(camera, useDesigner.getState().canvas, stage, { factor }),
    }));
  return (
    <>
      <IconButton
        icon="remove"
        size={20}
        label="Zoom out"
        disabled={zoom <= ZOOM.min}
        repeatable
        onPress={zoomBy(1 / ZOOM.step)}
      />
      <Tappable
        label="Show the whole canvas"
        style={styles.zoom}
        onPress={() => useLiveCanvas.setState({ camera: WHOLE_CANVAS })}
      >
        <AppText variant="badge" centered>{`${Math.round(zoom * 100)}%`}</AppText>
      </Tappable>
      <IconButton
        icon="add"
        size={20}
        label="Zoom in"
        disabled={zoom >= ZOOM.max}
        repeatable
        onPress={zoomBy(ZOOM.step)}
      />
    </>
  );
}

/** The strip under the canvas: the scan check, play, zoom and the layer list. */
export default function StageBar({ stage }) {
  const toolId = useDesigner((design) => design.toolId);
  const isAnimated = useDesigner(({ canvas }) => canvas.frames > 1);
  const isEmpty = useDesigner(({ canvas }) => canvas.layers.length === 0);
  const isPlaying = useLiveCanvas((live) => live.isPlaying);
  // The keyboard needs the room.
  if (toolId === 'edit-text') return null;

  return (
    <Inline gap={0} style={styles.bar}>
      <View style={styles.status}>
        {isEmpty ? (
          <AppText variant="caption" tone="muted">
            Add a layer below
          </AppText>
        ) : (
          <ScanStatus />
        )}
      </View>
      {isAnimated ? (
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          tone="accent"
          repeatable
          onPress={() => setPlaying(!isPlaying)}
        />
      ) : null}
      <ZoomButtons stage={stage} />
      <IconButton
        icon="layers-outline"
        label="Layers"
        active={toolId === 'layers'}
        onPress={() => openTool(toolId === 'layers' ? null : 'layers')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  status: { flex: 1 },
  zoom: { minWidth: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
});
