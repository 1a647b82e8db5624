import { CODE_FORMATS } from '../codes/formats';
import { LAYER_TYPES } from './layerTypes';
import { SHAPES } from './shapes';

const LONGEST = 40;

/** 'emoji-hot-beverage' is "Hot beverage". */
function stickerName(id) {
  const words = id.split('-').slice(1).join(' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

const NAMES = {
  barcode: ({ format }) => CODE_FORMATS[format]?.label,
  text: ({ text }) => Array.from(text.replace(/\s+/g, ' ').trim()).slice(0, LONGEST).join(''),
  sticker: ({ stickerId }) => (stickerId ? stickerName(stickerId) : 'Photo sticker'),
  shape: ({ shape }) => SHAPES[shape].label,
};

/** What the layer list calls a layer. It never shows what a code says. */
export const layerName = ({ type, props }) => NAMES[type]?.(props) || LAYER_TYPES[type].label;
