import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/theme';
import { useEntrance } from '../../hooks/useEntrance';
import AppText from '../AppText';
import Button from '../Button';
import Centered from './Centered';

export default function BusyCard({ label, detail, share = 0, cancel }) {
  const { colors } = useTheme();
  // It blocks taps at once, but shows only when the work outlasts about 300 ms.
  const opacity = useEntrance(450).interpolate({ inputRange: [0, 0.8, 1], outputRange: [0, 0, 1] });
  const percent = Math.round(share * 100);

  return (
    <Centered
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      opacity={opacity}
      onDismiss={cancel}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText variant="cardTitle" centered>
        {label}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.field }]}>
        <View
          style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accentFill }]}
        />
      </View>
      <AppText variant="caption" tone="muted" centered numberOfLines={1}>
        {detail || ' '}
      </AppText>
      {cancel ? <Button title="Cancel" variant="neutral" onPress={cancel} /> : null}
    </Centered>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3 } });
