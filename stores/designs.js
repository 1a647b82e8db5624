import { designSchema } from '../utils/records/design';
import { defineCollection } from './defineCollection';

export const designs = defineCollection({ key: 'designs', label: 'Designs', schema: designSchema });
