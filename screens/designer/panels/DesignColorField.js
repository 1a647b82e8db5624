import { useState } from 'react';
import ColorField from '../../../components/ColorField';
import { useDesigner } from '../../../stores/designer';
import { designColors } from '../../../utils/canvas/designColors';

/** A ColorField that offers the design's own colours first. */
export default function DesignColorField(props) {
  // Read once, so that swatches do not shift under the finger that is trying them.
  const [suggested] = useState(() => designColors(useDesigner.getState().canvas));
  return <ColorField suggested={suggested} {...props} />;
}
