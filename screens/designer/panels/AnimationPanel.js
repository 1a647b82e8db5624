import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { openTool, useDesigner } from '../../../stores/designer';
import TimingFields from './TimingFields';

export default function AnimationPanel() {
  const hasMotion = useDesigner(({ canvas }) => canvas.layers.some((layer) => layer.motion));
  if (hasMotion) return <TimingFields />;
  return (
    <>
      <Notice
        title="Nothing moves yet"
        message="Tap a layer and choose Motion. An animated design can be exported as a GIF."
      />
      <Button
        title="Choose a layer"
        icon="layers-outline"
        variant="tinted"
        compact
        onPress={() => openTool('layers')}
      />
    </>
  );
}
