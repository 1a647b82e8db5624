import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import SceneView from '../../components/SceneView';
import TouchArea from '../../components/TouchArea';
import { PALETTES } from '../../constants/colors';
import { MAX_PAGE_WIDTH, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { extendStroke, strokeNode } from '../../utils/signatures/strokes';

const HEIGHT_SHARE = 0.34;

/** It stands for paper, which is light in both themes. The paper is no part of the signature. */
const PAPER = PALETTES.light;

/** Draws with `pen` ({ color, width }), and hands each finished stroke to `onStroke`. */
export default function DrawPad({ strokes, pen, onStroke }) {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const width = Math.min(window.width, MAX_PAGE_WIDTH) - 2 * SPACE.lg;
  const height = window.height * HEIGHT_SHARE;
  // Touches can outrun renders, so the stroke grows in a ref and is copied to state to be shown.
  const growing = useRef(null);
  const [live, setLive] = useState(null);
  const finished = useMemo(() => strokes.map(strokeNode), [strokes]);

  function extend({ x, y }) {
    const onPad = { x: Math.min(Math.max(x, 0), width), y: Math.min(Math.max(y, 0), height) };
    growing.current = extendStroke(growing.current ?? { ...pen, points: [] }, onPad);
    setLive(growing.current);
  }

  function finish() {
    if (growing.current) onStroke(growing.current);
    growing.current = null;
    setLive(null);
  }

  const nodes = live ? [...finished, strokeNode(live)] : finished;
  return (
    <TouchArea
      label="Draw pad"
      onStart={extend}
      onMove={extend}
      onEnd={finish}
      style={[styles.pad, { width, height }]}
    >
      <View style={[styles.guides, { borderColor: colors.border }]}>
        <View style={styles.baseline}>
          {nodes.length === 0 ? <AppText style={styles.prompt}>Sign here</AppText> : null}
        </View>
      </View>
      <View style={styles.ink}>
        <SceneView scene={{ width, height, nodes }} width={width} height={height} />
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  pad: {
    alignSelf: 'center',
    marginTop: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: PAPER.card,
    overflow: 'hidden',
  },
  guides: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  baseline: {
    position: 'absolute',
    left: SPACE.xxl,
    right: SPACE.xxl,
    bottom: '25%',
    borderBottomWidth: 1,
    borderColor: PAPER.switchOff,
  },
  prompt: { color: PAPER.muted, marginBottom: SPACE.xs },
  ink: { pointerEvents: 'none' },
});
