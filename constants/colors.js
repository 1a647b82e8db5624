const light = {
  page: '#F9F9F9',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  field: '#F2F2F7',
  border: '#E0E0E0',
  divider: '#F0F0F0',
  switchOff: '#C7C7CC',
  switchOn: '#34C759',
  text: '#000000',
  accentFill: '#006EE6',
  dangerFill: '#D92D20',
  successFill: '#1E8238',
  onFill: '#FFFFFF',
  muted: '#666666',
  accent: '#0062CC',
  success: '#1A7332',
  danger: '#C4231A',
  warning: '#9A5300',
  purple: '#8E24AA',
  indigo: '#4F4DC8',
  pink: '#C2183F',
  teal: '#0A6E7A',
};

const dark = {
  page: '#000000',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  field: '#2C2C2E',
  border: '#38383A',
  divider: '#2C2C2E',
  switchOff: '#48484A',
  switchOn: '#30D158',
  text: '#FFFFFF',
  accentFill: '#0A70E0',
  dangerFill: '#D92D20',
  successFill: '#1E8238',
  onFill: '#FFFFFF',
  muted: '#A6A6AB',
  accent: '#5AABFF',
  success: '#30D158',
  danger: '#FF7A72',
  warning: '#FFA733',
  purple: '#D98CF0',
  indigo: '#A3A1FF',
  pink: '#FF7C98',
  teal: '#4FD0DE',
};

export const PALETTES = { light, dark };

/** Controls over a camera or a photo look the same in both themes. */
export const OVERLAY = {
  scrim: 'rgba(0, 0, 0, 0.55)',
  panel: 'rgba(0, 0, 0, 0.8)',
  text: '#FFFFFF',
  highlight: '#FFD60A',
};

export const tint = (hex) => `${hex}15`;

export const tintBorder = (hex) => `${hex}30`;
