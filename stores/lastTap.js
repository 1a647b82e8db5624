import { create } from 'zustand';

export const DOUBLE_TAP_MS = 350;

/** The `{ x, y }` of the last tap in the window, for as long as another would double it. */
export const useLastTap = create(() => ({ spot: null }));

let timer;

export function rememberTap(spot) {
  clearTimeout(timer);
  useLastTap.setState({ spot });
  timer = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP_MS);
}
