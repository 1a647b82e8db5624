import { useDeferredValue, useMemo, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { SHADOW } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';
import { useDesigner, useLiveCanvas } from '../../../stores/designer';
import { drawingScale, viewOf } from '../../../utils/canvas/viewport';
import Artboard from './Artboard';
import Selection from './Selection';
import StageBar from './StageBar';
import { stageTouches } from './stageTouches';

function Scenery({ stage }) {
  const canvas = useDesigner((design) => design.canvas);
  const camera = useLiveCanvas((live) => live.camera);
  const view = viewOf(camera, canvas, stage);
  // By the stage's width alone, so that opening a panel does not redraw every layer.
  const { scale } = viewOf(camera, canvas, { width: stage.width, height: stage.width * 1.5 });
  const unit = useDeferredValue(drawingScale(canvas, scale, PixelRatio.get()));

  const [left, top] = view.origin;
  const page = { left, top, width: canvas.width * view.scale, height: canvas.height * view.scale };
  const fitted = [
    { translateX: (page.width - canvas.width * unit) / 2 },
    { translateY: (page.height - canvas.height * unit) / 2 },
    { scale: view.scale / unit },
  ];
  const size = { width: canvas.width * unit, height: canvas.height * unit };
  return (
    <View aria-hidden style={styles.scenery}>
      <View testID="canvas" style={[styles.page, page]}>
        <View style={[styles.artboard, size, { transform: fitted }]}>
          <Artboard canvas={canvas} unit={unit} />
        </View>
      </View>
      <Selection view={view} stage={stage} page={page} />
    </View>
  );
}

/** The canvas with its selection, under one sheet of glass that takes every touch. */
export default function Stage() {
  const { colors } = useTheme();
  const [stage, setStage] = useState();
  const touches = useMemo(() => stageTouches(stage), [stage]);
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setStage(layout);

  return (
    <View style={[styles.fill, { backgroundColor: colors.field }]}>
      <View testID="stage" style={styles.stage} onLayout={measure}>
        {stage ? <Scenery stage={stage} /> : null}
        {stage ? (
          <View
            accessible
            role="img"
            aria-label="Design canvas"
            accessibilityHint="Choose a layer under Layers, and move it under Position"
            style={styles.glass}
            {...touches}
          />
        ) : null}
      </View>
      <StageBar stage={stage} />
    </View>
  );
}

const COVER = { position: 'absolute', width: '100%', height: '100%' };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  scenery: { ...COVER, pointerEvents: 'none' },
  page: { position: 'absolute', ...SHADOW.floating },
  artboard: { position: 'absolute', overflow: 'hidden' },
  glass: { ...COVER, ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }) },
});
