import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDesigner, useLiveCanvas } from '../../../stores/designer';

/** Steps through the frames by the clock, so that a busy phone skips frames but keeps the GIF's pace. */
export function usePlayback() {
  const frames = useDesigner(({ canvas }) => canvas.frames);
  const frameDelay = useDesigner(({ canvas }) => canvas.frameDelay);
  const isPlaying = useLiveCanvas((live) => live.isPlaying);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isPlaying || !isFocused || frames === 1) return undefined;
    const startedAt = Date.now() - useLiveCanvas.getState().frame * frameDelay;
    const timer = setInterval(() => {
      useLiveCanvas.setState({ frame: Math.round((Date.now() - startedAt) / frameDelay) % frames });
    }, frameDelay);
    return () => clearInterval(timer);
  }, [isPlaying, isFocused, frames, frameDelay]);
}
