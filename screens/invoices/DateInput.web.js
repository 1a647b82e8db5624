import { useState } from 'react';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { useTheme } from '../../contexts/theme';
import { isCalendarDate } from '../../utils/calendarDates';

export default function DateInput({ label, value, onChange }) {
  const { colors, isDark } = useTheme();
  const [halfTyped, setHalfTyped] = useState(null);
  const look = {
    color: colors.text,
    background: colors.field,
    colorScheme: isDark ? 'dark' : 'light',
  };

  function handleChange({ target }) {
    setHalfTyped(isCalendarDate(target.value) ? null : target.value);
    if (isCalendarDate(target.value)) onChange(target.value);
  }

  return (
    <input
      type="date"
      aria-label={label}
      value={halfTyped ?? value}
      onChange={handleChange}
      onBlur={() => setHalfTyped(null)}
      style={{ ...shape, ...look }}
    />
  );
}

const shape = {
  fontFamily: TYPE.value.fontFamily,
  fontSize: TYPE.value.fontSize,
  height: TOUCH_TARGET,
  padding: `0 ${SPACE.md}px`,
  border: 0,
  borderRadius: RADIUS.button,
};
