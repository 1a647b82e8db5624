import { memo, useCallback } from 'react';
import Button from '../../components/Button';
import LivePreview from '../../components/codeEditor/LivePreview';
import Segmented from '../../components/Segmented';
import { useLoaded } from '../../hooks/useLoaded';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';
import { canvasScene } from '../../services/design/canvasScene';
import { canvasWithCode } from '../../utils/canvas/withCode';
import { codeScene } from '../../utils/codes/codeScene';
import { describePayload } from '../../utils/payloads/contentTypes';

const PANELS = [
  { value: 'content', label: 'Content' },
  { value: 'style', label: 'Style' },
];
const WITH_TEMPLATE = [...PANELS, { value: 'template', label: 'Template' }];
const PanelSwitch = memo(Segmented);

const PLACEHOLDER_NOTE = 'A stand-in of the same size. The code is encrypted on Save or Export.';

/**
 * A draft's pinned preview, inside a template's `canvas` if given; the level that would mend an
 * overflow; and the choice of panel.
 */
export default function QrPreview({ draft, canvas, offersTemplates, onPanel = draft.setPanel }) {
  const { content, payload, style, panel, overflow } = draft;
  const { value: scene, error } = useLoaded(
    useCallback(
      () =>
        canvas
          ? canvasScene(canvasWithCode(canvas, { payload, style }))
          : codeScene({ format: 'qr', payload, style }),
      [canvas, payload, style],
    ),
  );
  const isSample = !content.payload;
  const preview = {
    scene,
    error,
    fault: content.fault,
    isSample,
    isFaded: isSample && !canvas && panel === 'content',
    summary: content.isPlaceholder ? PLACEHOLDER_NOTE : describePayload(payload),
  };

  const showPanel = useSteadyHandler(onPanel);
  const mend = overflow?.level ? (
    <Button
      compact
      variant="tinted"
      title={`Use level ${overflow.level}`}
      onPress={() => draft.changeStyle({ ecLevel: overflow.level })}
    />
  ) : null;
  return (
    <LivePreview preview={preview} action={mend}>
      <PanelSwitch
        options={offersTemplates ? WITH_TEMPLATE : PANELS}
        value={panel}
        onChange={showPanel}
      />
    </LivePreview>
  );
}
