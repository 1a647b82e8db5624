import { CameraView } from 'expo-camera';
import { useLoaded } from '../../hooks/useLoaded';
import { once } from '../../utils/once';

// expo-camera's decoder for browsers would otherwise come from a CDN.
const serveDecoderLocally = once(async () => {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (file) => `/generated/${file}` } });
});

/** A browser frees the camera only when the view goes. */
export default function Viewfinder({ active, ...props }) {
  const { isLoading } = useLoaded(serveDecoderLocally);
  return active && !isLoading ? <CameraView {...props} /> : null;
}
