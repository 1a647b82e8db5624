/** Offered in every colour field. Black, and red to grey, scan well on white. */
export const SWATCHES = {
  '#000000': 'Black',
  '#FFFFFF': 'White',
  '#E11D2E': 'Red',
  '#C2410C': 'Orange',
  '#15803D': 'Green',
  '#0F766E': 'Teal',
  '#0062CC': 'Blue',
  '#1E2A5A': 'Navy',
  '#6D28D9': 'Violet',
  '#BE185D': 'Pink',
  '#6B4226': 'Brown',
  '#52525B': 'Grey',
  '#FFD60A': 'Yellow',
  '#FFF6DE': 'Cream',
  '#DDF5E6': 'Mint',
  '#DCEBFF': 'Sky',
  '#FFE3EA': 'Blush',
};

/** Both ends of each have enough contrast on white for a code. */
export const GRADIENTS = [
  { label: 'Ocean', from: '#0062CC', to: '#0F766E' },
  { label: 'Dusk', from: '#6D28D9', to: '#BE185D' },
  { label: 'Ember', from: '#B91C1C', to: '#D9600B' },
  { label: 'Forest', from: '#14532D', to: '#4D7C0F' },
  { label: 'Midnight', from: '#0F172A', to: '#2563EB' },
  { label: 'Berry', from: '#4A044E', to: '#E11D48' },
];

export const GRADIENT_ANGLE = { initial: 45, step: 15 };

/** The Colour Picker reads a picture at this size at most, and its loupe is this many pixels across. */
export const PICKER_IMAGE_SIDE = 1600;
export const LOUPE_PIXELS = 9;
export const MAX_COLOR_LABEL = 40;
