import { StyleSheet, View } from 'react-native';
import Tappable from '../../components/Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';

export function TileGrid({ label, children }) {
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

/** A picture to tap in a TileGrid. With `selected` true or false it is one of a choice. */
export default function ChoiceTile({ columns, selected, ...props }) {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors.field,
    borderColor: selected ? colors.accent : 'transparent',
  };
  const choice = selected !== undefined && { role: 'radio', 'aria-checked': selected };
  return (
    <View style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
      <Tappable style={[styles.tile, look]} {...choice} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
});
