import { useState } from 'react';
import { useOpenTextResult } from '../../hooks/useOpenTextResult';
import { usePickImages } from '../../hooks/usePickImages';
import { useTask } from '../../hooks/useTask';
import { importImage } from '../../services/images/importImage';
import { takePhoto } from '../../services/images/takePhoto';
import { openSettings } from '../../services/sharing/links';
import { recognizePhotos } from '../../services/textRecognizer/recognizePhotos';
import { confirm } from '../../stores/overlays';

async function explainRefusal(error) {
  if (error.code !== 'camera-denied') throw error;
  const question = { title: 'The camera is off', message: error.message, icon: 'camera-outline' };
  if (await confirm({ ...question, confirmLabel: 'Open Settings' })) await openSettings();
  return undefined;
}

/** The last photos stay at hand, with their `pages` once read, so a cancel or Back loses nothing. */
export function useRecognition() {
  const run = useTask();
  const pickImages = usePickImages();
  const openTextResult = useOpenTextResult();
  const [last, setLast] = useState(null);

  async function read(photos) {
    if (photos.length === 0) return;
    const pages = await run('Recognising text', (task) => recognizePhotos(photos, task));
    setLast({ photos, pages });
    if (pages) openTextResult({ pages });
  }

  async function readFromCamera() {
    const shot = await takePhoto().catch(explainRefusal);
    const photo = shot && (await run('Opening photo', () => importImage(shot)));
    if (photo) await read([photo]);
  }

  return {
    last,
    readFromCamera,
    readFromPhotos: async () => read(await pickImages({ multiple: true })),
    reopen: () => (last.pages ? openTextResult({ pages: last.pages }) : read(last.photos)),
  };
}
