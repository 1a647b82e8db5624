import { CameraView } from 'expo-camera';
import { useLoaded } from '../../hooks/useLoaded';
import { once } from '../../utils/once';

// expo-camera takes the page's BarcodeDetector. This one's decoder comes from the app's own address
// and not a CDN, and it reads Code 39 as phones do, where its own default would turn "A+B" into "Ab".
const installDetector = once(async () => {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (file) => `/generated/${file}` } });
  globalThis.BarcodeDetector = function ({ formats }) {
    const standard = (format) => (format === 'code_39' ? 'code_39_standard' : format);
    return new BarcodeDetector({ formats: formats.map(standard) });
  };
});

/** A browser frees the camera only when the view goes. */
export default function Viewfinder({ active, ...props }) {
  const { isLoading } = useLoaded(installDetector);
  return active && !isLoading ? <CameraView {...props} /> : null;
}
