import { memo } from 'react';
import Card from '../../components/Card';
import OptionTiles from '../../components/codeEditor/OptionTiles';
import SceneView from '../../components/SceneView';
import { EYE_SHAPES, EYE_SIZE, eyePath } from '../../utils/codes/eyeShapes';
import { MODULE_SHAPES } from '../../utils/codes/moduleShapes';
import { pathNode } from '../../utils/scene/nodes';

const PATCH = { columns: 4, rows: 4, cells: [1, 1, 0, 1, 1, 0, 0, 1, 1, 1, 1, 0, 0, 1, 0, 1] };

const optionsOf = (shapes, side, pathOf) =>
  Object.entries(shapes).map(([value, { label }]) => {
    const d = pathOf(value);
    const sceneIn = (fill) => ({ width: side, height: side, nodes: [pathNode(d, { fill })] });
    return { value, label, picture: (color) => <SceneView scene={sceneIn(color)} width={30} /> };
  });

const MODULES = optionsOf(MODULE_SHAPES, PATCH.columns, (id) => MODULE_SHAPES[id].path(PATCH));
const EYES = optionsOf(EYE_SHAPES, EYE_SIZE, (id) => eyePath(id, 0, 0));

export default memo(function QrShapesCard({ moduleShape, eyeShape, onChange }) {
  return (
    <Card icon="shapes-outline" title="Shapes">
      <OptionTiles
        label="Module shape"
        columns={4}
        options={MODULES}
        value={moduleShape}
        onChange={(shape) => onChange({ moduleShape: shape })}
      />
      <OptionTiles
        label="Eye shape"
        hint="Some scanners miss leaf and circle eyes."
        columns={3}
        options={EYES}
        value={eyeShape}
        onChange={(shape) => onChange({ eyeShape: shape })}
      />
    </Card>
  );
});
