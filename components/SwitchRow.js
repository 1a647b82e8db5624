import { Platform, Switch, View } from 'react-native';
import { useTheme } from '../contexts/theme';
import Row from './Row';

/** The whole row is the switch, so the target is large. */
export default function SwitchRow({ value, onChange, ...props }) {
  const { colors } = useTheme();
  const picture = (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={value}
        trackColor={{ false: colors.switchOff, true: colors.switchOn }}
        thumbColor={colors.onFill}
        {...Platform.select({ web: { activeThumbColor: colors.onFill } })}
      />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      repeatable
      onPress={() => onChange(!value)}
      trailing={picture}
      {...props}
    />
  );
}
