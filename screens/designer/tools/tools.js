import { openTool } from '../../../stores/designer';
import { addLayer, duplicateLayer, setFields } from '../../../stores/layerActions';
import AddCodePanel from '../panels/AddCodePanel';
import AddPhotoPanel from '../panels/AddPhotoPanel';
import AnimationPanel from '../panels/AnimationPanel';
import BorderPanel from '../panels/BorderPanel';
import CanvasPanel from '../panels/CanvasPanel';
import CodeLayerSheet from '../panels/CodeLayerSheet';
import ColorPanel from '../panels/ColorPanel';
import CropSheet from '../panels/CropSheet';
import FillPanel from '../panels/FillPanel';
import FlipPanel from '../panels/FlipPanel';
import FontPanel from '../panels/FontPanel';
import LayerListPanel from '../panels/LayerListPanel';
import LibraryCodeSheet from '../panels/LibraryCodeSheet';
import MotionPanel from '../panels/MotionPanel';
import OpacityPanel from '../panels/OpacityPanel';
import OrderPanel from '../panels/OrderPanel';
import PhotoPanel from '../panels/PhotoPanel';
import PositionPanel from '../panels/PositionPanel';
import ShapePanel from '../panels/ShapePanel';
import StickerLayerSheet from '../panels/StickerLayerSheet';
import TextFormatPanel from '../panels/TextFormatPanel';
import WordsPanel from '../panels/WordsPanel';

// A tool opens a `Panel` or a `Sheet`, or has a `run(layer)`. `when(layer)` limits it to some
// layers. A second tap on a layer opens the tool whose id is `edit-` and its type.

function addText() {
  addLayer({ type: 'text', text: 'Your text' });
  openTool('edit-text');
}

const CANVAS_TOOLS = [
  { id: 'add-text', label: 'Text', icon: 'text-outline', run: addText },
  { id: 'add-sticker', label: 'Sticker', icon: 'happy-outline', Sheet: StickerLayerSheet },
  {
    id: 'add-code',
    label: 'Code',
    title: 'Add a code',
    icon: 'qr-code-outline',
    Panel: AddCodePanel,
    isShort: true,
  },
  {
    id: 'add-photo',
    label: 'Photo',
    title: 'Add a photo',
    icon: 'image-outline',
    Panel: AddPhotoPanel,
    isShort: true,
  },
  {
    id: 'add-shape',
    label: 'Shape',
    title: 'Add a shape',
    icon: 'shapes-outline',
    Panel: ShapePanel,
    isShort: true,
  },
  { id: 'canvas', label: 'Canvas', icon: 'color-fill-outline', Panel: CanvasPanel },
  { id: 'animate', label: 'Animate', icon: 'film-outline', Panel: AnimationPanel, isShort: true },
];

const EDIT = { label: 'Edit', icon: 'create-outline' };
const COLOR = { id: 'color', label: 'Colour', icon: 'color-palette-outline' };
const FLIP = {
  id: 'flip',
  label: 'Flip',
  icon: 'swap-horizontal',
  Panel: FlipPanel,
  isShort: true,
};
const PHOTO = {
  id: 'photo',
  label: 'Photo',
  icon: 'image-outline',
  Panel: PhotoPanel,
  isShort: true,
};
const SAVED_CODE = {
  id: 'saved-code',
  label: 'Library',
  icon: 'albums-outline',
  Sheet: LibraryCodeSheet,
};

const TYPE_TOOLS = {
  qr: [{ ...EDIT, id: 'edit-qr', Sheet: CodeLayerSheet }, SAVED_CODE],
  barcode: [{ ...EDIT, id: 'edit-barcode', Sheet: CodeLayerSheet }, SAVED_CODE],
  image: [{ id: 'crop', label: 'Crop', icon: 'crop-outline', Sheet: CropSheet }, PHOTO, FLIP],
  text: [
    {
      ...EDIT,
      id: 'edit-text',
      title: 'Edit text',
      Panel: WordsPanel,
      isShort: true,
      usesKeyboard: true,
    },
    { id: 'font', label: 'Font', icon: 'text-outline', Panel: FontPanel },
    { id: 'format', label: 'Format', icon: 'options-outline', Panel: TextFormatPanel },
    { ...COLOR, Panel: ColorPanel },
  ],
  sticker: [
    { ...COLOR, Panel: ColorPanel, isShort: true, when: ({ props }) => props.color },
    { ...PHOTO, isShort: false, when: ({ props }) => props.photo },
    {
      id: 'replace',
      label: 'Replace',
      icon: 'happy-outline',
      Sheet: StickerLayerSheet,
      when: ({ props }) => !props.photo,
    },
    FLIP,
  ],
  shape: [
    { ...COLOR, Panel: FillPanel },
    { id: 'border', label: 'Border', icon: 'square-outline', Panel: BorderPanel },
    { id: 'shape', label: 'Shape', icon: 'shapes-outline', Panel: ShapePanel },
  ],
};

const flagTool = (field, value, look) => ({
  id: field,
  ...look,
  when: (layer) => layer[field] !== value,
  run: ({ id }) => setFields(id, { [field]: value }),
});

const LAYER_TOOLS = [
  {
    id: 'duplicate',
    label: 'Duplicate',
    icon: 'copy-outline',
    run: ({ id }) => duplicateLayer(id),
  },
  {
    id: 'position',
    label: 'Position',
    icon: 'move-outline',
    Panel: PositionPanel,
    when: ({ locked }) => !locked,
  },
  { id: 'order', label: 'Order', icon: 'swap-vertical', Panel: OrderPanel, isShort: true },
  { id: 'opacity', label: 'Opacity', icon: 'water-outline', Panel: OpacityPanel, isShort: true },
  { id: 'motion', label: 'Motion', icon: 'film-outline', Panel: MotionPanel },
  flagTool('locked', true, { label: 'Lock', icon: 'lock-open-outline' }),
  flagTool('locked', false, { label: 'Unlock', icon: 'lock-closed' }),
  flagTool('hidden', true, { label: 'Hide', icon: 'eye-outline' }),
  flagTool('hidden', false, { label: 'Show', icon: 'eye-off' }),
];

export const LAYER_LIST = { id: 'layers', label: 'Layers', Panel: LayerListPanel, isList: true };

export function toolsFor(layer) {
  if (!layer) return CANVAS_TOOLS;
  return [...TYPE_TOOLS[layer.type], ...LAYER_TOOLS].filter(({ when }) => !when || when(layer));
}
