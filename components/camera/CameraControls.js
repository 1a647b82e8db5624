import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MAX_ZOOM, ZOOM_STEP } from '../../constants/scanning';
import IconButton from '../IconButton';

/** Torch and zoom down the left edge, and the front/rear toggle at the right. */
export default function CameraControls({ top, lens, onTorch, onFlip, onZoom }) {
  const isRear = lens.facing === 'back';
  return (
    <View style={[styles.row, { top: top + SPACE.md }]}>
      <View style={styles.column}>
        <IconButton
          variant="overlay"
          icon={lens.isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={lens.isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          active={lens.isTorchOn}
          disabled={!isRear}
          repeatable
          onPress={onTorch}
        />
        <IconButton
          variant="overlay"
          icon="add"
          label="Zoom in"
          disabled={lens.zoom >= MAX_ZOOM}
          repeatable
          onPress={() => onZoom(ZOOM_STEP)}
        />
        <IconButton
          variant="overlay"
          icon="remove"
          label="Zoom out"
          disabled={lens.zoom <= 0}
          repeatable
          onPress={() => onZoom(-ZOOM_STEP)}
        />
      </View>
      <IconButton
        variant="overlay"
        icon="camera-reverse-outline"
        label={isRear ? 'Use front camera' : 'Use rear camera'}
        onPress={onFlip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: SPACE.xl,
    right: SPACE.xl,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { gap: SPACE.md },
});
