import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useTextResult } from '../stores/textResult';

/**
 * Gives `openTextResult({ pages, sourceDocId? })`. A page is `{ blocks }` or `{ text }`, with an
 * optional `pageNumber`; one with `imageUri`, `width` and `height` is also shown as a picture.
 */
export function useOpenTextResult() {
  const router = useRouter();
  return useCallback(
    ({ pages, sourceDocId }) => {
      useTextResult.setState({ pages, sourceDocId });
      router.navigate('/text-result');
    },
    [router],
  );
}
