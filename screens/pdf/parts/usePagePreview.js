import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { PREVIEW_LONG_SIDE } from '../../../constants/pdf';
import { pagePicture } from '../../../services/pdf/pagePictures';
import { openPdf } from '../../../services/pdf/pdfEngine';

const PREVIEW = { format: 'jpeg', size: { longSide: PREVIEW_LONG_SIDE } };

/** Draws each page once. The file is opened when it is needed, and stays in memory until `close`. */
function previewer(location) {
  let opened;
  const pictures = new Map();
  return {
    async picture(page, task) {
      if (!pictures.has(page)) {
        opened ??= openPdf(location);
        pictures.set(page, await pagePicture(await opened, page, PREVIEW, task));
      }
      return pictures.get(page);
    },
    close() {
      // A failure to open has been shown already.
      opened?.then(
        (reader) => reader.close(),
        () => {},
      );
      opened = undefined;
    },
  };
}

/** Gives `{ picture }`, `{ error }`, or neither while the page is drawn or there is no file. */
export function usePagePreview(location, page) {
  const file = useMemo(() => location && previewer(location), [location]);
  const [result, setResult] = useState({});
  // Results and tools pile up on each other, and only the top one should hold its file.
  const shownFile = useIsFocused() ? file : undefined;

  useEffect(() => shownFile?.close, [shownFile]);

  useEffect(() => {
    if (!shownFile) return undefined;
    const controller = new AbortController();
    const show = (outcome) =>
      controller.signal.aborted || setResult({ file: shownFile, page, ...outcome });
    shownFile.picture(page, { signal: controller.signal }).then(
      (picture) => show({ picture }),
      (error) => show({ error }),
    );
    return () => controller.abort();
  }, [shownFile, page]);

  return result.file === file && result.page === page ? result : {};
}
