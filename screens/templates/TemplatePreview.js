import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Notice from '../../components/Notice';
import SceneView from '../../components/SceneView';
import { MAX_PAGE_WIDTH, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useLoaded } from '../../hooks/useLoaded';
import { canvasScene } from '../../services/design/canvasScene';
import { loadTemplate } from '../../stores/templateActions';

async function loadLoop(id) {
  const { canvas } = await loadTemplate(id);
  const frames = Array.from({ length: canvas.frames }, (_, frame) => canvasScene(canvas, frame));
  return { scenes: await Promise.all(frames), frameDelay: canvas.frameDelay };
}

/** A template at a large size, playing if it is animated. */
export default function TemplatePreview({ id, name }) {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { value: loop, error } = useLoaded(useCallback(() => loadLoop(id), [id]));
  const [ticks, setTicks] = useState(0);

  useEffect(() => {
    if (!(loop?.scenes.length > 1) || isMotionReduced) return undefined;
    const timer = setInterval(() => setTicks((count) => count + 1), loop.frameDelay);
    return () => clearInterval(timer);
  }, [loop, isMotionReduced]);

  if (error) return <Notice tone="danger" message={error.message} />;
  const width = Math.min(window.width, MAX_PAGE_WIDTH) - 2 * (SPACE.lg + SPACE.md);
  const height = window.height * 0.48;
  return (
    <View
      role="img"
      aria-label={`Preview of ${name}`}
      style={[styles.stage, { backgroundColor: colors.field }]}
    >
      {loop ? (
        <SceneView scene={loop.scenes[ticks % loop.scenes.length]} width={width} height={height} />
      ) : (
        <ActivityIndicator style={{ height }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', padding: SPACE.md, borderRadius: RADIUS.card },
});
