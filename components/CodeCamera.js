import LiveCamera from './camera/LiveCamera';
import CameraAccess from './CameraAccess';

const REASON =
  'The camera is used only to read codes, and nothing it sees leaves this device. Allow it in Settings to scan.';

/**
 * A live scanner that fills its parent and rests while out of sight, under a dialog or `paused`.
 * `onCode({ format, text })` gets each scan, which is confirmed by a haptic unless it returns false.
 * `onRepeat` gets a code that the duplicate rule ignored. Children lie over the picture, whose controls start `top` points down. `fallback` is a button
 * offered when there is no picture.
 */
export default function CodeCamera(props) {
  return (
    <CameraAccess reason={REASON} fallback={props.fallback}>
      <LiveCamera {...props} />
    </CameraAccess>
  );
}
