import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import ReorderList from '../../../components/ReorderList';
import SceneView from '../../../components/SceneView';
import Tappable from '../../../components/Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';
import { editCanvas, selectLayer, useDesigner } from '../../../stores/designer';
import { setFields } from '../../../stores/layerActions';
import { withLayers } from '../../../utils/canvas/edits';
import { layerName } from '../../../utils/canvas/layerName';
import { useLayerDrawing } from '../useLayerDrawing';

const THUMBNAIL = 38;
// Mid grey, on which both white and black layers show.
const BACKDROP = '#B4B4BA';

function Miniature({ layer }) {
  const drawing = useLayerDrawing(layer);
  if (!drawing) return null;
  const scene = { width: drawing.w, height: drawing.h, nodes: drawing.nodes };
  return <SceneView scene={scene} width={THUMBNAIL - 8} height={THUMBNAIL - 8} />;
}

// Words would be too small to read, and the row spells them out.
function Thumbnail({ layer, borderColor }) {
  return (
    <View style={[styles.thumbnail, { borderColor }]}>
      {layer.type === 'text' ? (
        <Icon name="text" color={layer.props.color} />
      ) : (
        <Miniature layer={layer} />
      )}
    </View>
  );
}

// A row does not show where its layer lies.
const showsTheSame = (a, b) =>
  a === b || ['id', 'props', 'w', 'h', 'locked', 'hidden'].every((field) => a[field] === b[field]);

const LayerRow = memo(
  function LayerRow({ layer }) {
    const { colors } = useTheme();
    const { id, locked, hidden } = layer;
    const isSelected = useDesigner(({ selectedId }) => selectedId === id);
    const name = layerName(layer);
    const toggle = { size: 20, tone: 'muted', repeatable: true };
    return (
      <View style={styles.row}>
        <Tappable
          role="radio"
          aria-checked={isSelected}
          label={name}
          onPress={() => selectLayer(id)}
          style={styles.main}
        >
          <Thumbnail layer={layer} borderColor={isSelected ? colors.accent : BACKDROP} />
          <AppText
            variant="label"
            tone={isSelected ? 'accent' : hidden ? 'muted' : 'text'}
            numberOfLines={2}
            style={styles.name}
          >
            {name}
          </AppText>
        </Tappable>
        <IconButton
          {...toggle}
          icon={hidden ? 'eye-off' : 'eye-outline'}
          label={`${hidden ? 'Show' : 'Hide'} ${name}`}
          active={hidden}
          onPress={() => setFields(id, { hidden: !hidden })}
        />
        <IconButton
          {...toggle}
          icon={locked ? 'lock-closed' : 'lock-open-outline'}
          label={`${locked ? 'Unlock' : 'Lock'} ${name}`}
          active={locked}
          onPress={() => setFields(id, { locked: !locked })}
        />
      </View>
    );
  },
  (a, b) => showsTheSame(a.layer, b.layer),
);

const renderRow = (layer) => <LayerRow layer={layer} />;

const reversed = (layers) => layers.slice().reverse();

function reorder(rows) {
  editCanvas((canvas) => {
    const byId = new Map(canvas.layers.map((layer) => [layer.id, layer]));
    return withLayers(canvas, reversed(rows.map(({ id }) => byId.get(id))));
  });
}

const List = memo(
  function List({ layers }) {
    return (
      <ReorderList
        data={reversed(layers)}
        onChange={reorder}
        labelOf={layerName}
        renderItem={renderRow}
        empty={
          <Notice message="No layers yet. Add text, a sticker, a code, a photo or a shape below." />
        }
      />
    );
  },
  ({ layers: a }, { layers: b }) =>
    a.length === b.length && a.every((layer, z) => showsTheSame(layer, b[z])),
);

/** The layers from front to back. */
export default function LayerListPanel() {
  return <List layers={useDesigner(({ canvas }) => canvas.layers)} />;
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  name: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.chip,
    backgroundColor: BACKDROP,
  },
});
