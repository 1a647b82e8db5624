export const INKS = [
  { value: '#000000', label: 'Black' },
  { value: '#1440D2', label: 'Blue' },
  { value: '#D11A1A', label: 'Red' },
];

export const FIRST_CUSTOM_INK = '#15803D';

export const PEN_WIDTH = { min: 1, max: 10, initial: 3 };

export const SIGNATURE_FORMATS = ['png', 'svg'];
