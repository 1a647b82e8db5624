import { inventoryItemSchema } from '../utils/records/inventoryItem';
import { defineCollection } from './defineCollection';

export const inventory = defineCollection({
  key: 'inventory',
  label: 'Inventory',
  schema: inventoryItemSchema,
});
