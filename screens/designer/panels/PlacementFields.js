import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import { useTheme } from '../../../contexts/theme';
import { useDesigner } from '../../../stores/designer';
import { changeLayer } from '../../../stores/layerActions';
import { times } from '../../../utils/canvas/geometry';
import { aligned, moved } from '../../../utils/canvas/transforms';
import ChoiceTile, { TileGrid } from '../ChoiceTile';
import { pixels } from './formats';

const NUDGES = [
  { label: 'Nudge left', icon: 'arrow-back', direction: [-1, 0] },
  { label: 'Nudge up', icon: 'arrow-up', direction: [0, -1] },
  { label: 'Nudge down', icon: 'arrow-down', direction: [0, 1] },
  { label: 'Nudge right', icon: 'arrow-forward', direction: [1, 0] },
];
const [FINE, COARSE] = [1, 10];

const EDGES = [
  { edge: 'left', label: 'Align left', across: 'flex-start' },
  { edge: 'center', label: 'Align centre', across: 'center' },
  { edge: 'right', label: 'Align right', across: 'flex-end' },
  { edge: 'top', label: 'Align top', down: 'flex-start' },
  { edge: 'middle', label: 'Align middle', down: 'center' },
  { edge: 'bottom', label: 'Align bottom', down: 'flex-end' },
];

/** A page with a bar where the layer will go. */
function AlignPicture({ across, down }) {
  const { colors } = useTheme();
  const page = { borderColor: colors.muted, alignItems: across, justifyContent: down };
  return (
    <View style={[styles.page, page]}>
      <View style={[across ? styles.upright : styles.level, { backgroundColor: colors.accent }]} />
    </View>
  );
}

export const AlignTiles = memo(function AlignTiles({ id }) {
  const align = (edge) =>
    changeLayer(id, (layer) => aligned(layer, useDesigner.getState().canvas, edge));
  return (
    <TileGrid label="Align">
      {EDGES.map(({ edge, label, ...picture }) => (
        <ChoiceTile key={edge} label={label} columns={6} onPress={() => align(edge)}>
          <AlignPicture {...picture} />
        </ChoiceTile>
      ))}
    </TileGrid>
  );
});

export const NudgeButtons = memo(function NudgeButtons({ id }) {
  const [stride, setStride] = useState(COARSE);
  const nudge = (direction) => changeLayer(id, (layer) => moved(layer, times(direction, stride)));
  return (
    <Inline style={styles.spread}>
      {NUDGES.map(({ direction, ...look }) => (
        <IconButton
          key={look.label}
          {...look}
          variant="filled"
          repeatable
          onPress={() => nudge(direction)}
        />
      ))}
      <Chip
        label={`By ${pixels(stride)}`}
        style={styles.stride}
        repeatable
        onPress={() => setStride(stride === FINE ? COARSE : FINE)}
      />
    </Inline>
  );
});

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  stride: { minWidth: 96 },
  page: { width: 24, height: 24, padding: 2, borderWidth: 1.5, borderRadius: 4 },
  upright: { flex: 1, width: 6, borderRadius: 1 },
  level: { height: 6, borderRadius: 1 },
});
