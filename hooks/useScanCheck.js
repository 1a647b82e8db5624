import { useEffect, useState } from 'react';
import { CHECK_DELAY_MS } from '../constants/codes';
import { checkScene } from '../services/scanCheck/scanCheck';

/** The scan check's `{ scans, problems }` once `scene` has stopped changing; until then, nothing. */
export function useScanCheck(scene) {
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!scene) return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const verdict = await checkScene(scene).catch((error) => ({
        scans: false,
        problems: [`The test scan could not run. ${error.message}`],
      }));
      if (isCurrent) setResult({ scene, verdict });
    }, CHECK_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [scene]);

  return scene && result.scene === scene ? result.verdict : undefined;
}
