import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useRise } from '../../hooks/useEntrance';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { hideToast, useOverlays } from '../../stores/overlays';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import IconTile from '../IconTile';

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 6000;
const ICONS = { success: 'checkmark', warning: 'repeat', danger: 'alert' };

/** Under a page's bar, or over the tab bar and any footer. */
function usePlace(atTop) {
  const { top } = useSafeAreaInsets();
  const clearance = useTabBarClearance();
  const floor = useOverlays(({ floors }) => Math.max(0, ...floors.map(({ height }) => height)));
  return atTop
    ? { top: top + TOUCH_TARGET + SPACE.lg }
    : { bottom: Math.max(clearance, floor + SPACE.sm) };
}

export default function Toast({ title, detail, tone, icon, action, atTop }) {
  const { colors } = useTheme();
  const place = usePlace(atTop);
  const rise = useRise(atTop ? -40 : 40);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([title, detail].filter(Boolean).join('. '));
    const timer = setTimeout(hideToast, action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [title, detail, action]);

  const act = () => {
    hideToast();
    return action.onPress();
  };

  // With nothing to tap, it lets taps through to what it covers.
  const look = {
    ...place,
    backgroundColor: colors.raised,
    borderColor: colors.border,
    pointerEvents: action ? 'auto' : 'none',
  };
  return (
    <Animated.View
      role="status"

      style={[styles.toast, look, rise]}
    >
      <IconTile icon={icon ?? ICONS[tone] ?? 'information'} tone={tone} round />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {detail}
          </AppText>
        ) : null}
      </View>
      {action ? (
        <>
          <Button title={action.label} variant="tinted" compact onPress={act} />
          <IconButton icon="close" size={18} tone="muted" label="Dismiss" onPress={hideToast} />
        </>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    ...SHADOW.floating,
  },
  text: { flex: 1, paddingHorizontal: 10 },
});
