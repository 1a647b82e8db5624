import { useCallback } from 'react';
import { uriOf } from '../services/files/files';
import { useLoaded } from './useLoaded';

/** A URI that views can show for a location, once it is known. */
export const useFileUri = (location) =>
  useLoaded(useCallback(() => (location ? uriOf(location) : undefined), [location])).value;
