import SceneView from '../../../components/SceneView';
import { useTheme } from '../../../contexts/theme';
import { SHAPES } from '../../../utils/canvas/shapes';
import { pathNode } from '../../../utils/scene/nodes';
import ChoiceTile, { TileGrid } from '../ChoiceTile';

const SIDE = 28;
const THINNEST = 3;

function sampleOf({ aspect = 1, outline }, fill) {
  const [width, height] = [SIDE * aspect, Math.max(SIDE, THINNEST * aspect)];
  const d = outline(width, height, { radius: SIDE / 4, points: 5, depth: 0.55 });
  return { width, height, nodes: [pathNode(d, { fill })] };
}

/** With a `value`, the tiles show which shape is chosen. */
export default function ShapeTiles({ shapes = Object.keys(SHAPES), value, onChoose }) {
  const { colors } = useTheme();
  return (
    <TileGrid label="Shape">
      {shapes.map((shape) => (
        <ChoiceTile
          key={shape}
          label={SHAPES[shape].label}
          columns={6}
          selected={value && value === shape}
          onPress={() => onChoose(shape)}
        >
          <SceneView scene={sampleOf(SHAPES[shape], colors.text)} width={SIDE} height={SIDE + 8} />
        </ChoiceTile>
      ))}
    </TileGrid>
  );
}
