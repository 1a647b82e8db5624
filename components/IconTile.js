import { StyleSheet, View } from 'react-native';
import { tint } from '../constants/colors';
import { useTheme } from '../contexts/theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'accent', size = 40, round }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.28) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint(colors[tone]) }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
