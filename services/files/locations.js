import { toByteArray } from 'base64-js';

// A location is a path relative to the sandbox, or a URI that a picker or the camera gave.

/** Pictures and PDFs that records refer to. They are written once and never changed. */
export const MEDIA_FOLDER = 'media';

/** Exports and other passing files, cleared at each start. */
export const TEMP_FOLDER = 'temp';

/** In the phone's cache: ours, and those where Expo's modules leave copies of what was picked. */
export const PASSING_FOLDERS = [
  TEMP_FOLDER,
  'ImagePicker',
  'DocumentPicker',
  'Camera',
  'ImageManipulator',
];

export const isUri = (location) => /^[a-z]+:/i.test(location);

export const isDataUri = (location) => location.startsWith('data:');

export const dataUriBytes = (uri) => toByteArray(uri.slice(uri.indexOf(',') + 1));
