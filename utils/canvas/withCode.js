/** A canvas's main QR layer: the largest that shows. */
export const qrLayerOf = (canvas) =>
  canvas.layers
    .filter((layer) => layer.type === 'qr' && !layer.hidden)
    .sort((a, b) => b.w - a.w)[0];

/** The StyleJSON of the main QR layer, or undefined for a canvas without one. */
export const qrStyleOf = (canvas) => qrLayerOf(canvas)?.props.style;

/** The canvas with `payload` in its main QR layer. `style` is laid over the layer's own. */
export function canvasWithCode(canvas, { payload, style }) {
  const target = qrLayerOf(canvas);
  if (!target) return canvas;
  const filled = { ...target, props: { payload, style: { ...target.props.style, ...style } } };
  return { ...canvas, layers: canvas.layers.map((layer) => (layer === target ? filled : layer)) };
}
