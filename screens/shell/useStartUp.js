import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { FACES } from '../../constants/typography';
import { useLoaded } from '../../hooks/useLoaded';
import { tidyFiles } from '../../services/files/tidyFiles';
import { flushCollections, loadCollections } from '../../stores/savedCollections';

preventAutoHideAsync();

const FONTS = {
  [FACES.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [FACES.medium]: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  [FACES.semibold]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  [FACES.bold]: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  ...Ionicons.font,
};

// Each part reports its own trouble, and none is a reason to keep the app shut.
const startUp = () => Promise.allSettled([tidyFiles(), loadCollections(), loadAsync(FONTS)]);

/** Holds the splash until fonts and records are in, and saves whenever the app leaves the front. */
export function useStartUp() {
  const { value: outcomes } = useLoaded(startUp);

  useEffect(() => {
    if (!outcomes) return;
    hide();
    const sweep = outcomes[0].value;
    sweep?.().catch(() => {});
  }, [outcomes]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') flushCollections().catch(() => {});
    });
    return () => subscription.remove();
  }, []);

  return Boolean(outcomes);
}
