import { useCallback, useState } from 'react';
import { DEFAULT_STYLE } from '../utils/records/codeItem';

/** A code's style while it is edited. `changeStyle(part)` never changes. */
export function useCodeStyle(given) {
  const [initial] = useState({ ...DEFAULT_STYLE, ...given });
  const [style, setStyle] = useState(initial);
  const changeStyle = useCallback((part) => setStyle((current) => ({ ...current, ...part })), []);
  // An option that was switched on and off again is null, where it was absent.
  const isRestyled = Object.keys(style).some(
    (key) => JSON.stringify(style[key] ?? null) !== JSON.stringify(initial[key] ?? null),
  );
  return { style, changeStyle, isRestyled };
}
