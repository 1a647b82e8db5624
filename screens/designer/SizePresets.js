import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { CANVAS_PRESETS } from '../../constants/designer';
import { useTheme } from '../../contexts/theme';
import ChoiceTile, { TileGrid } from './ChoiceTile';

const PAGE_SIDE = 52;

/** `current` is the `{ width, height }` to show as chosen. */
export default function SizePresets({ current, onChoose }) {
  const { colors } = useTheme();
  return (
    <TileGrid label="Size">
      {CANVAS_PRESETS.map(({ id, label, width, height }) => {
        const scale = PAGE_SIDE / Math.max(width, height);
        const look = { borderColor: colors.accent, backgroundColor: colors.card };
        return (
          <ChoiceTile
            key={id}
            label={label}
            columns={3}
            selected={current && current.width === width && current.height === height}
            onPress={() => onChoose({ width, height })}
          >
            <View style={styles.picture}>
              <View style={[styles.page, look, { width: width * scale, height: height * scale }]} />
            </View>
            <AppText variant="badge" centered>
              {label}
            </AppText>
            <AppText variant="badge" tone="muted" centered>{`${width}×${height}`}</AppText>
          </ChoiceTile>
        );
      })}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  picture: { height: PAGE_SIDE + 12, justifyContent: 'center' },
  page: { borderWidth: 1.5, borderRadius: 4 },
});
