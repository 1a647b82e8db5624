/**
 * How an image layer shows its photo: the `source` rectangle, in the photo's pixels, is drawn into
 * the `target` rectangle of the layer's box.
 */
export function photoPlacement({ w, h, props: { photo, crop, fit } }) {
  const [cropWidth, cropHeight] = [crop.width * photo.width, crop.height * photo.height];
  const scale = (fit === 'fill' ? Math.max : Math.min)(w / cropWidth, h / cropHeight);
  const [width, height] = [Math.min(cropWidth, w / scale), Math.min(cropHeight, h / scale)];
  return {
    source: {
      x: crop.x * photo.width + (cropWidth - width) / 2,
      y: crop.y * photo.height + (cropHeight - height) / 2,
      width,
      height,
    },
    target: {
      x: (w - width * scale) / 2,
      y: (h - height * scale) / 2,
      width: width * scale,
      height: height * scale,
    },
  };
}
