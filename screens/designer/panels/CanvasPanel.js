import { useState } from 'react';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import { editCanvas, useDesigner } from '../../../stores/designer';
import { setCanvasFields } from '../../../stores/layerActions';
import { withSize } from '../../../utils/canvas/edits';
import CustomSizeForm from '../CustomSizeForm';
import SizePresets from '../SizePresets';
import PaintFields from './PaintFields';

export default function CanvasPanel() {
  const canvas = useDesigner((design) => design.canvas);
  const [isResizing, setResizing] = useState(false);

  function resize(size) {
    editCanvas((now) => withSize(now, size));
    setResizing(false);
  }

  return (
    <>
      <Row
        title="Size"
        value={`${canvas.width} × ${canvas.height}`}
        onPress={() => setResizing(true)}
      />
      <PaintFields
        label="Background"
        clearLabel="Transparent"
        color={canvas.background}
        gradient={canvas.gradient}
        isClear={canvas.transparent}
        onColor={(background) =>
          setCanvasFields({ background, gradient: null, transparent: false })
        }
        onGradient={(gradient) => setCanvasFields({ gradient, transparent: false })}
        onClear={(transparent) => setCanvasFields({ transparent })}
      />
      <Sheet
        visible={isResizing}
        title="Canvas size"
        subtitle="The layers are scaled to fit."
        onClose={() => setResizing(false)}
      >
        <SizePresets current={canvas} onChoose={resize} />
        <CustomSizeForm initial={canvas} action="Resize" onSubmit={resize} />
      </Sheet>
    </>
  );
}
