import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import { OVERLAY } from '../../constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';

/** A labelled button over the camera, green while it `isOn`. */
export default function OverlayPill({ title, icon, isOn, ...props }) {
  const { colors } = useTheme();
  const backgroundColor = isOn ? colors.successFill : OVERLAY.panel;
  return (
    <Tappable label={title} style={[styles.pill, { backgroundColor }]} {...props}>
      <Icon name={icon} color={OVERLAY.text} />
      <AppText variant="control" style={styles.title}>
        {title}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  title: { color: OVERLAY.text },
});
