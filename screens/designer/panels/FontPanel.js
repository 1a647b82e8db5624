import { useCallback } from 'react';
import AppText from '../../../components/AppText';
import SceneView from '../../../components/SceneView';
import { DESIGN_FONTS } from '../../../constants/fonts';
import { useTheme } from '../../../contexts/theme';
import { useLoaded } from '../../../hooks/useLoaded';
import { textScene } from '../../../services/fonts/textScene';
import { setProps } from '../../../stores/layerActions';
import ChoiceTile, { TileGrid } from '../ChoiceTile';

const SAMPLE = { size: 17, lineHeight: 2, width: 132 };

function FontSample({ id, label }) {
  const color = useTheme().colors.text;
  const { value: scene } = useLoaded(
    useCallback(
      () => textScene({ ...SAMPLE, text: ` ${label}\u00a0`, font: id, color }),
      [id, label, color],
    ),
  );
  if (!scene) return <AppText variant="value">{label}</AppText>;
  return <SceneView scene={scene} width={SAMPLE.width} height={scene.height} />;
}

export default function FontPanel({ layer: { id, props } }) {
  return (
    <TileGrid label="Font">
      {DESIGN_FONTS.map((font) => (
        <ChoiceTile
          key={font.id}
          label={font.label}
          columns={2}
          selected={font.id === props.font}
          onPress={() => setProps(id, { font: font.id })}
        >
          <FontSample {...font} />
        </ChoiceTile>
      ))}
    </TileGrid>
  );
}
