import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import SceneNodes from '../../../components/SceneNodes';
import { PREVIEW_PIXELS } from '../../../constants/designer';
import PhotoDrawing from './PhotoDrawing';

const VectorDrawing = memo(function VectorDrawing({ drawing, width, height }) {
  const { w, h, bleed = 0, nodes } = drawing;
  const viewBox = `${-bleed} ${-bleed} ${w + 2 * bleed} ${h + 2 * bleed}`;
  return (
    <Svg width={width} height={height} viewBox={viewBox} preserveAspectRatio="none">
      <SceneNodes nodes={nodes} />
    </Svg>
  );
});

/**
 * A drawing (`{ w, h, bleed?, nodes }`, or an image layer) stretched to `box` and put at `pose`.
 * Only the view's transform follows those two, so a gesture or a motion draws nothing again.
 */
export default function PlacedDrawing({ drawing, box, pose, unit }) {
  const { w, h, bleed = 0, nodes } = drawing;
  const [fullWidth, fullHeight] = [w + 2 * bleed, h + 2 * bleed];
  const largest = PREVIEW_PIXELS.side / PixelRatio.get() / Math.max(fullWidth, fullHeight);
  const [width, height] = [fullWidth, fullHeight].map((side) =>
    Math.ceil(side * Math.min(unit, largest)),
  );
  const transform = [
    { translateX: pose.x * unit - width / 2 },
    { translateY: pose.y * unit - height / 2 },
    { rotate: `${pose.rotation}deg` },
    { scaleX: (pose.scale * (box.w / w) * fullWidth * unit) / width },
    { scaleY: (pose.scale * (box.h / h) * fullHeight * unit) / height },
  ];
  const Drawing = nodes ? VectorDrawing : PhotoDrawing;
  return (
    <View style={[styles.placed, { width, height, transform, opacity: pose.opacity }]}>
      <Drawing drawing={drawing} width={width} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute', left: 0, top: 0 } });
