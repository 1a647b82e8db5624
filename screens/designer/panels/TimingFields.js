import SliderField from '../../../components/SliderField';
import { FRAME_DELAY, MAX_FRAMES } from '../../../constants/designer';
import { useDesigner } from '../../../stores/designer';
import { setCanvasFields } from '../../../stores/layerActions';

/** The length and speed of the whole design's loop. */
export default function TimingFields() {
  const frames = useDesigner(({ canvas }) => canvas.frames);
  const frameDelay = useDesigner(({ canvas }) => canvas.frameDelay);
  // Right is faster, so the slider runs against the delay.
  const mirrored = (value) => FRAME_DELAY.min + FRAME_DELAY.max - Math.round(value);
  const pace = `${Math.round(1000 / frameDelay)} frames a second`;
  return (
    <>
      <SliderField
        label="Frames"
        value={frames}
        min={1}
        max={MAX_FRAMES}
        format={() =>
          frames === 1 ? 'Still' : `${frames} · ${((frames * frameDelay) / 1000).toFixed(1)} s`
        }
        onChange={(count) => setCanvasFields({ frames: Math.round(count) })}
      />
      <SliderField
        label="Speed"
        value={mirrored(frameDelay)}
        min={FRAME_DELAY.min}
        max={FRAME_DELAY.max}
        step={FRAME_DELAY.step}
        format={() => pace}
        onChange={(speed) => setCanvasFields({ frameDelay: mirrored(speed) })}
      />
    </>
  );
}
