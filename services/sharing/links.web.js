import { AppError } from '../../utils/AppError';

/** A new tab, so that the app and its unsaved work stay open. */
export async function openLink(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export async function openSettings() {
  throw new AppError(
    'no-settings',
    'In a browser, permissions are under the icon beside the address bar. Change them there, then reload.',
  );
}
