import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useExportSubject } from '../stores/exportSubject';

/**
 * Gives `openExport(subject)`, which opens the Export sheet. A subject is
 * `{ name, sceneAt: async (frame) => scene, frames?, frameDelay?, formats?, printMm? }`, where
 * `printMm` is the long side at which it starts on paper.
 */
export function useOpenExport() {
  const router = useRouter();
  return useCallback(
    (subject) => {
      useExportSubject.setState({ subject });
      router.navigate('/export');
    },
    [router],
  );
}
