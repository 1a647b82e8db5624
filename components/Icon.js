import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../contexts/theme';

/** Decoration only: the control around it carries the label. */
export default function Icon({ name, size = 20, tone = 'text', color, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
  );
}
