import { useState } from 'react';
import { usePickImages } from '../../hooks/usePickImages';
import { useTask } from '../../hooks/useTask';
import { newId } from '../../services/random';
import { showToast } from '../../stores/overlays';
import {
  addPhotos,
  checkRoom,
  scanToResume,
  setScanStatus,
  useScan,
} from '../../stores/scanActions';
import { countOf } from '../../utils/words';
import PageCamera from './PageCamera';
import PageReview from './PageReview';

export default function DocumentScannerScreen() {
  const [id] = useState(() => scanToResume() ?? newId());
  const scan = useScan(id);
  const pickImages = usePickImages();
  const run = useTask();

  async function add(photos, task) {
    const uncropped = await addPhotos(id, photos, task);
    if (uncropped === 0) return;
    showToast({
      title:
        photos.length > 1 ? `No edges found in ${countOf(uncropped, 'photo')}` : 'No edges found',
      detail: 'Kept whole. Tap a page to crop it.',
      tone: 'warning',
      icon: 'crop',
    });
  }

  async function importPhotos() {
    const photos = await pickImages({
      multiple: true,
      checkCount: (count) => checkRoom(id, count),
    });
    if (photos.length === 0) return;
    await run('Finding edges', (task) => add(photos, task));
    setScanStatus(id, 'reviewing');
  }

  return scan.status === 'capturing' ? (
    <PageCamera scan={scan} onPhoto={(photo) => add([photo])} onImport={importPhotos} />
  ) : (
    <PageReview scan={scan} onImport={importPhotos} />
  );
}
