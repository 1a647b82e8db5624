import { create } from 'zustand';

/** Storage problems, by collection key, which stay on screen until they are dismissed or mended. */
export const useNotices = create(() => ({}));

export const raiseNotice = (key, notice) => useNotices.setState({ [key]: notice });

export function clearNotice(key) {
  const { [key]: cleared, ...others } = useNotices.getState();
  if (cleared) useNotices.setState(others, true);
}
