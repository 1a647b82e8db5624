import { useRouter } from 'expo-router';
import { usePickImages } from '../../hooks/usePickImages';
import { useTask } from '../../hooks/useTask';
import { decodeAll } from '../../services/codeScanner/codeScanner';
import { hapticSuccess } from '../../stores/haptics';
import { useImageScan } from '../../stores/imageScan';
import { isLarge } from '../../utils/scanning/views';
import { useShowScan } from './useShowScan';

export function useImageSearch() {
  const router = useRouter();
  const pickImages = usePickImages();
  const run = useTask();
  const { showNewScan } = useShowScan();

  /** Resolves to the codes found, or to undefined after a cancel or a failure. */
  async function search(image, isThorough) {
    const codes = await run('Looking for codes', (task) =>
      decodeAll(image.uri, task, { isThorough }),
    );
    if (!codes) return undefined;
    // A miss in a small picture has been through every step.
    const isExhausted = codes.length === 0 && !isLarge(image);
    useImageScan.setState({ image, codes, isThorough: isThorough || isExhausted });
    if (codes.length > 0) hapticSuccess();
    return codes;
  }

  return {
    /** One code goes straight to its result; none or several are shown on the picture. */
    async pickAndScan() {
      const [image] = await pickImages();
      const codes = image && (await search(image, false));
      if (codes?.length === 1) showNewScan(codes[0], { from: 'image' });
      else if (codes) router.navigate('/scan-image');
    },

    lookCloser: () => search(useImageScan.getState().image, true),
  };
}
