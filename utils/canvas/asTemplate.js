import { SAMPLE_LINK } from '../../constants/designer';
import { CODE_FORMATS, checkBarcode } from '../codes/formats';
import { LAYER_TYPES } from './layerTypes';

const samplePayload = ({ format = 'qr' }) =>
  format === 'qr' ? SAMPLE_LINK : checkBarcode(format, CODE_FORMATS[format].example).value;

/** A code that shows and still holds sample content, if there is one. */
export const sampleCodeOf = ({ layers }) =>
  layers.find(
    ({ type, hidden, props }) =>
      LAYER_TYPES[type].isCode && !hidden && props.payload === samplePayload(props),
  );

/** The canvas with sample content in every code, hidden ones included. */
export function withoutPayloads(canvas) {
  const layers = canvas.layers.map((layer) => {
    if (!LAYER_TYPES[layer.type].isCode) return layer;
    const payload = samplePayload(layer.props);
    return { ...layer, props: { ...layer.props, payload } };
  });
  return { ...canvas, layers };
}
