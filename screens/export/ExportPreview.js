import { useEffect, useMemo, useState } from 'react';
import { useOverlays } from '../../stores/overlays';
import { EXPORT_FORMATS } from '../../utils/export/exportFormats';
import { exportSummary, previewScene } from '../../utils/export/preview';
import { findCodes } from '../../utils/scene/nodes';
import PreviewCard from './PreviewCard';

const PLAIN = { format: 'svg', transparent: false };

/** The subject's frames in turn while `isPlaying`. A slow frame delays the next, so none pile up. */
function usePlayedScene({ sceneAt, frames, frameDelay }, firstScene, isPlaying) {
  const [shown, setShown] = useState({ frame: 0, scene: firstScene });

  useEffect(() => {
    if (!isPlaying) return undefined;
    let isCurrent = true;
    const frame = (shown.frame + 1) % frames;
    const timer = setTimeout(async () => {
      const scene = await sceneAt(frame);
      if (isCurrent) setShown({ frame, scene });
    }, frameDelay);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isPlaying, shown, sceneAt, frames, frameDelay]);

  return isPlaying ? shown.scene : firstScene;
}

/** `options` is undefined while a field is wrong, and the preview then shows the plain scene. */
export default function ExportPreview({ subject, scene, options, ...check }) {
  const isBusy = useOverlays((overlays) => overlays.busy !== null);
  const isAnimated = Boolean(options && EXPORT_FORMATS[options.format].isAnimated);
  const played = usePlayedScene(subject, scene, isAnimated && !isBusy);
  const shown = useMemo(() => previewScene(played, options ?? PLAIN), [played, options]);
  const hasCodes = useMemo(() => findCodes(scene).length > 0, [scene]);
  return (
    <PreviewCard
      scene={shown}
      summary={options ? exportSummary(scene, options, subject) : 'Check the size below'}
      hasCodes={hasCodes && Boolean(options)}
      {...check}
    />
  );
}
