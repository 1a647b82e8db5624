import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import StoredImage from '../../../components/StoredImage';
import { photoPlacement } from '../../../utils/canvas/photoPlacement';

/** An image layer, cropped by a clipping view: quick enough to follow a handle. */
export default memo(function PhotoDrawing({ drawing, width, height }) {
  const { photo, flipX, flipY } = drawing.props;
  const { source, target } = photoPlacement(drawing);
  const window = {
    left: (target.x / drawing.w) * width,
    top: (target.y / drawing.h) * height,
    width: (target.width / drawing.w) * width,
    height: (target.height / drawing.h) * height,
    transform: [{ scaleX: flipX ? -1 : 1 }, { scaleY: flipY ? -1 : 1 }],
  };
  const [across, down] = [window.width / source.width, window.height / source.height];
  const picture = {
    left: -source.x * across,
    top: -source.y * down,
    width: photo.width * across,
    height: photo.height * down,
  };
  return (
    <View style={[styles.clipped, window]}>
      <StoredImage location={photo.uri} resizeMode="stretch" style={[styles.clipped, picture]} />
    </View>
  );
});

const styles = StyleSheet.create({ clipped: { position: 'absolute', overflow: 'hidden' } });
