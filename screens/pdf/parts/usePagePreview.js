import { useEffect, useRef, useState } from 'react';
import { PREVIEW_LONG_SIDE } from '../../../constants/pdf';
import { pagePicture } from '../../../services/pdf/pagePictures';
import { openPdf } from '../../../services/pdf/pdfEngine';
import { once } from '../../../utils/once';

const PREVIEW = { format: 'jpeg', size: { longSide: PREVIEW_LONG_SIDE } };

/** The file stays open, and its pages drawn, until `close`. */
function previewer(location) {
  let opened;
  const open = once(() => (opened = openPdf(location)));
  const pictures = new Map();
  return {
    async picture(page, task) {
      if (!pictures.has(page))
        pictures.set(page, await pagePicture(await open(), page, PREVIEW, task));
      return pictures.get(page);
    },
    close() {
      // A failure to open has been shown already.
      opened?.then(
        (reader) => reader.close(),
        () => {},
      );
    },
  };
}

/** Gives `{ picture }`, `{ error }`, or neither while the page is drawn or there is no file. */
export function usePagePreview(location, page) {
  const file = useRef(null);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!location) return undefined;
    file.current = previewer(location);
    return file.current.close;
  }, [location]);

  useEffect(() => {
    if (!location) return undefined;
    const controller = new AbortController();
    const show = (outcome) =>
      controller.signal.aborted || setResult({ location, page, ...outcome });
    file.current.picture(page, { signal: controller.signal }).then(
      (picture) => show({ picture }),
      (error) => show({ error }),
    );
    return () => controller.abort();
  }, [location, page]);

  return result.location === location && result.page === page ? result : {};
}
