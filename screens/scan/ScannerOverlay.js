import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Inline from '../../components/Inline';
import { OVERLAY } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { countOf } from '../../utils/words';
import OverlayPill from './OverlayPill';

// The buttons stay above where a toast appears, so that a run of scans never hides them.
const TOAST_ROOM = 72;

export default function ScannerOverlay({ collected, onFromImage, onToggleKeeping, onOpenList }) {
  const isFocused = useIsFocused();
  const top = useSafeAreaInsets().top + SPACE.md;
  const bottom = useTabBarClearance();
  const isKeeping = collected !== null;

  return (
    <>
      {isFocused ? <StatusBar style="light" /> : null}
      {collected?.length > 0 ? (
        <View style={[styles.band, { top }]}>
          <OverlayPill title={countOf(collected.length, 'code')} icon="list" onPress={onOpenList} />
        </View>
      ) : null}
      <View style={[styles.band, { bottom }]}>
        <Inline wrap style={styles.buttons}>
          <OverlayPill title="From image" icon="image" onPress={onFromImage} />
          <OverlayPill
            title="Keep scanning"
            icon={isKeeping ? 'checkmark-circle' : 'layers'}
            role="switch"
            aria-checked={isKeeping}
            isOn={isKeeping}
            repeatable
            onPress={onToggleKeeping}
          />
        </Inline>
        <View style={styles.hintRoom}>
          <AppText variant="caption" centered style={styles.hint}>
            {isKeeping ? 'Move from code to code' : 'Point at a QR code or barcode'}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  buttons: { justifyContent: 'center' },
  hintRoom: { minHeight: TOAST_ROOM, justifyContent: 'center', pointerEvents: 'none' },
  hint: {
    color: OVERLAY.text,
    backgroundColor: OVERLAY.scrim,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
});
