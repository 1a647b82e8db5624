import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirm } from '../stores/overlays';

export const confirmDiscard = (message = 'Your changes have not been saved.') =>
  confirm({
    title: 'Discard changes?',
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/**
 * Asks before a screen with unsaved changes is left. It returns `allowLeaving`: call it after
 * saving, just before navigating away.
 */
export function useLeaveGuard(hasChanges, { message, onDiscard } = {}) {
  const [isLeaving, setLeaving] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    if (!(await confirmDiscard(message))) return;
    onDiscard?.();
    setLeaving(true);
    repeat();
  });

  return () => {
    setLeaving(true);
    disablePrevention();
  };
}
