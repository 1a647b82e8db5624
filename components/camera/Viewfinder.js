import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';

/** A camera that stays mounted while it is not `active`, so that it comes back at once. */
export default function Viewfinder({ active, onMountError, ...props }) {
  const camera = useRef(null);
  const isRunning = useRef(true);

  // Only iOS knows `active`; on Android it is pausing the preview that frees the camera.
  useEffect(() => {
    if (isRunning.current === active) return;
    isRunning.current = active;
    (active ? camera.current.resumePreview() : camera.current.pausePreview()).catch(onMountError);
  }, [active, onMountError]);

  return <CameraView ref={camera} active={active} onMountError={onMountError} {...props} />;
}
