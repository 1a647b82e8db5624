import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import Tappable from '../Tappable';

/** A round choice of `color`, or of whatever its children paint, ringed when `selected`. */
export default function Swatch({ color, selected, children, ...props }) {
  const { colors } = useTheme();
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      repeatable
      style={[styles.ring, { borderColor: selected ? colors.accent : 'transparent' }]}
      {...props}
    >
      <View style={[styles.disc, { backgroundColor: color }]}>
        {children}
        <View style={[styles.edge, { borderColor: `${colors.text}33` }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ring: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 2, borderWidth: 2, borderRadius: 22 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', width: '100%', height: '100%', borderWidth: 1, borderRadius: 18 },
});
