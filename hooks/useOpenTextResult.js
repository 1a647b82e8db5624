import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useTextResult } from '../stores/textResult';

/**
 * Gives `openTextResult({ pages, sourceDocId? })`. A page is `{ text }`, or `{ blocks }` with its
 * picture's `imageUri`, `width` and `height`. Either may have a `pageNumber`.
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
