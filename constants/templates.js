export const TEMPLATE_CATEGORIES = [
  { id: 'menu', label: 'Menu' },
  { id: 'wifi', label: 'Wi-Fi' },
  { id: 'card', label: 'Business card' },
  { id: 'shop', label: 'Shop' },
  { id: 'cafe', label: 'Café and bar' },
  { id: 'event', label: 'Event' },
  { id: 'wedding', label: 'Wedding' },
  { id: 'social', label: 'Social' },
  { id: 'review', label: 'Review' },
  { id: 'party', label: 'Party' },
  { id: 'payment', label: 'Payment' },
  { id: 'holiday', label: 'Holiday' },
  { id: 'label', label: 'Label' },
  { id: 'school', label: 'School' },
  { id: 'travel', label: 'Travel' },
  { id: 'poster', label: 'Poster, no code' },
];

/** Where the templates that users save are filed. */
export const OWN_CATEGORY = { id: 'mine', label: 'My templates' };

/** The loop of every built-in animated template. */
export const TEMPLATE_LOOP = { frames: 16, frameDelay: 90 };
