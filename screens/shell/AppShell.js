import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import OverlayHost from '../../components/overlays/OverlayHost';
import TapShield from '../../components/overlays/TapShield';
import { MAX_PAGE_WIDTH } from '../../constants/layout';
import { AppThemeProvider, useTheme } from '../../contexts/theme';
import { useHiddenWhenCovered } from '../../hooks/useHiddenWhenCovered';
import StorageNotices from './StorageNotices';
import { useStartUp } from './useStartUp';

// These rise like modals but stay ordinary screens, so that what they open is pushed as usual.
const RISING_ROUTES = ['scan-result', 'scan-image', 'export'];

const optionsFor =
  (colors) =>
  ({ route }) => ({
    headerShown: false,
    contentStyle: { backgroundColor: colors.page },
    animation: RISING_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default',
  });

function UnderOverlays({ children }) {
  const readerProps = useHiddenWhenCovered();
  return (
    <View style={styles.fill} {...readerProps}>
      {children}
    </View>
  );
}

function Screens() {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors]);

  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: colors.page }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={styles.app}>
        <UnderOverlays>
          <Stack screenOptions={optionsFor(colors)} />
        </UnderOverlays>
        <StorageNotices />
        <OverlayHost />
      </View>
      <TapShield />
    </GestureHandlerRootView>
  );
}

export default function AppShell() {
  if (!useStartUp()) return null;
  return (
    <AppThemeProvider>
      <Screens />
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  window: { flex: 1, alignItems: 'center' },
  app: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH },
});
