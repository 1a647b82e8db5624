import { sellerProfileSchema } from '../utils/records/sellerProfile';
import { defineSingleton } from './defineSingleton';

export const sellerProfile = defineSingleton({
  key: 'sellerProfile',
  label: 'The seller profile',
  schema: sellerProfileSchema,
});
