import { settingsSchema } from '../utils/records/settings';
import { defineSingleton } from './defineSingleton';

export const settings = defineSingleton({
  key: 'settings',
  label: 'Settings',
  schema: settingsSchema,
});
