import { useCallback, useEffect, useRef, useState } from 'react';
import { hapticSuccess } from '../../stores/haptics';
import { showError, useIsCovered } from '../../stores/overlays';
import { codeFromCameraEvent } from '../../utils/scanning/cameraEvents';
import { createScanGate } from '../../utils/scanning/scanGate';

/** A handler for the camera's events that never changes, since browsers keep the first one given. */
export function useScanGate({ isListening, onCode, onRepeat }) {
  const [gate] = useState(createScanGate);
  const isCovered = useIsCovered();
  const isOpen = isListening && !isCovered;
  const latest = useRef(null);

  useEffect(() => {
    latest.current = isOpen ? { onCode, onRepeat } : null;
  });

  useEffect(() => {
    if (isOpen) gate.resume(Date.now());
    else gate.pause(Date.now());
  }, [gate, isOpen]);

  return useCallback(
    async (event) => {
      const code = codeFromCameraEvent(event);
      if (!code || !latest.current) return;
      const verdict = gate.see(code, Date.now());
      try {
        if (verdict === 'repeat') await latest.current.onRepeat?.(code);
        if (verdict !== 'scan') return;
        const handling = latest.current.onCode(code);
        if (handling !== false) hapticSuccess();
        await handling;
      } catch (error) {
        showError(error);
      }
    },
    [gate],
  );
}
