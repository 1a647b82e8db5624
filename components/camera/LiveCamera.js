import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { OVERLAY } from '../../constants/colors';
import { MAX_ZOOM } from '../../constants/scanning';
import { useIsInSight } from '../../hooks/useIsInSight';
import { CAMERA_TYPES } from '../../utils/scanning/cameraEvents';
import Button from '../Button';
import CameraControls from './CameraControls';
import CameraMessage from './CameraMessage';
import { useScanGate } from './useScanGate';
import Viewfinder from './Viewfinder';

const SCANNER_SETTINGS = { barcodeTypes: CAMERA_TYPES };
const REAR_LENS = { facing: 'back', isTorchOn: false, zoom: 0 };
const FRONT_LENS = { ...REAR_LENS, facing: 'front' };
const ZOOM_PER_DOUBLING = 0.2;
const CROSS = { length: 30, thickness: 2 };

const clampZoom = (zoom) => Math.min(MAX_ZOOM, Math.max(0, Math.round(zoom * 1000) / 1000));

export default function LiveCamera({ onCode, onRepeat, paused, top = 0, fallback, children }) {
  const isInSight = useIsInSight();
  const [lens, setLens] = useState(REAR_LENS);
  const [failure, setFailure] = useState(null);
  const onEvent = useScanGate({ isListening: isInSight && !paused, onCode, onRepeat });

  const zoomBy = (change) => setLens((now) => ({ ...now, zoom: clampZoom(now.zoom + change) }));
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => zoomBy(Math.log2(scaleChange) * ZOOM_PER_DOUBLING),
  });

  function restart() {
    setLens(REAR_LENS);
    setFailure(null);
  }

  if (failure) {
    return (
      <CameraMessage
        title="The camera can't start"
        hint={`Another app may be using it.\n${failure.message}`}
      >
        <Button title="Try again" icon="refresh" onPress={restart} />
        {fallback}
      </CameraMessage>
    );
  }

  return (
    <View style={styles.stage}>
      <Viewfinder
        style={StyleSheet.absoluteFill}
        active={isInSight}
        facing={lens.facing}
        enableTorch={lens.isTorchOn && isInSight}
        zoom={lens.zoom}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={onEvent}
        onMountError={setFailure}
      />
      <GestureDetector gesture={pinch}>
        <View style={[StyleSheet.absoluteFill, styles.aim]} collapsable={false}>
          <View style={[styles.arm, { width: CROSS.length, height: CROSS.thickness }]} />
          <View style={[styles.arm, { width: CROSS.thickness, height: CROSS.length }]} />
        </View>
      </GestureDetector>
      <CameraControls
        top={top}
        lens={lens}
        onTorch={() => setLens({ ...lens, isTorchOn: !lens.isTorchOn })}
        onFlip={() => setLens(lens.facing === 'back' ? FRONT_LENS : REAR_LENS)}
        onZoom={zoomBy}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: 'black', overflow: 'hidden' },
  aim: { alignItems: 'center', justifyContent: 'center' },
  arm: {
    position: 'absolute',
    borderRadius: 1,
    backgroundColor: OVERLAY.highlight,
    boxShadow: `0 0 2px ${OVERLAY.panel}`,
  },
});
