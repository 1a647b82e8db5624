import { useRouter } from 'expo-router';

/** Goes back, or to the first tab when the screen was opened straight from its address. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
