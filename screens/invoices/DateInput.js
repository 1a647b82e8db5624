import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import Button from '../../components/Button';
import { useTheme } from '../../contexts/theme';
import { calendarDateOf, formatDate, noonOn } from '../../utils/calendarDates';

/** A calendar date in the system's own picker: a control on iOS, a dialog on Android. */
export default function DateInput({ label, value, onChange }) {
  const { isDark } = useTheme();
  const picker = {
    mode: 'date',
    value: noonOn(value),
    onValueChange: (_event, instant) => onChange(calendarDateOf(instant)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant={isDark ? 'dark' : 'light'}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Button
      compact
      variant="neutral"
      title={formatDate(value)}
      label={`${label}, ${formatDate(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
