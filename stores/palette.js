import { paletteColorSchema } from '../utils/records/paletteColor';
import { defineCollection } from './defineCollection';

export const palette = defineCollection({
  key: 'palette',
  label: 'The palette',
  schema: paletteColorSchema,
});
