import { toByteArray } from 'base64-js';
import { useCallback, useState } from 'react';
import { captureRef } from 'react-native-view-shot';
import CaptureStage from './CaptureStage';

/** Gives a `stage` to mount, and `capture(scene, { format, jpegQuality })`, which gives a file's bytes. */
export function useCaptureStage() {
  const [request, setRequest] = useState();

  const capture = useCallback(async (scene, { format, jpegQuality }) => {
    try {
      const view = await new Promise((onReady) => setRequest({ scene, onReady }));
      // No width or height: Android would stretch the bitmap, and iOS multiply them by its scale.
      const base64 = await captureRef(view, {
        format: format === 'jpeg' ? 'jpg' : 'png',
        quality: jpegQuality / 100,
        result: 'base64',
        // iOS's other way of capturing gives a blank image for large or hidden views.
        useRenderInContext: true,
      });
      return toByteArray(base64);
    } finally {
      setRequest(undefined);
    }
  }, []);

  return { stage: request ? <CaptureStage {...request} /> : null, capture };
}
