import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';

/** Children side by side. */
export default function Inline({ gap = SPACE.sm, align = 'center', wrap, style, ...props }) {
  return (
    <View style={[styles.row, { gap, alignItems: align }, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
