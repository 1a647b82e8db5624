import { useEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import SceneNodes, { ImageLoadContext } from '../../components/SceneNodes';
import { CAPTURE_IMAGE_WAIT_MS } from '../../constants/export';
import { imageSources } from '../../utils/scene/imageSources';

/**
 * Draws a scene out of sight, with one screen pixel to each of its own, and calls
 * `onReady(view)` once it is laid out and its pictures have loaded.
 */
export default function CaptureStage({ scene, onReady }) {
  const view = useRef(null);
  const sources = useMemo(() => imageSources(scene), [scene]);
  const [loaded, setLoaded] = useState([]);
  const [isLaidOut, setLaidOut] = useState(false);
  const hasPictures = sources.every((source) => loaded.includes(source));

  useEffect(() => {
    if (!isLaidOut) return undefined;
    const timer = setTimeout(() => onReady(view.current), hasPictures ? 0 : CAPTURE_IMAGE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut, hasPictures, onReady]);

  const density = PixelRatio.get();
  return (
    <View aria-hidden style={styles.hidden}>
      <View
        ref={view}
        testID="capture-stage"
        collapsable={false}
        onLayout={() => setLaidOut(true)}
        style={[styles.stage, { width: scene.width / density, height: scene.height / density }]}
      >
        {/* Svg cuts a number of points down to a whole one, so it takes its size from the view. */}
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${scene.width} ${scene.height}`}
          preserveAspectRatio="none"
        >
          <ImageLoadContext value={({ source }) => setLoaded((before) => [...before, source])}>
            <SceneNodes nodes={scene.nodes} />
          </ImageLoadContext>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clipped, not moved away: Android loads a picture only when the view that holds it is drawn.
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0.01,
    pointerEvents: 'none',
  },
  stage: { position: 'absolute', top: 0, left: 0 },
});
