import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';

export default function ColorChip({ hex, size }) {
  const { colors } = useTheme();
  const look = { width: size, height: size, backgroundColor: hex, borderColor: colors.border };
  return <View style={[styles.chip, look]} />;
}

const styles = StyleSheet.create({ chip: { borderRadius: RADIUS.button, borderWidth: 1 } });
