import { useCallback, useState } from 'react';
import { SAMPLE_LINK } from '../../constants/designer';
import { useLoaded } from '../../hooks/useLoaded';
import { canvasScene } from '../../services/design/canvasScene';
import { canvasWithCode } from '../../utils/canvas/withCode';
import { codeScene } from '../../utils/codes/codeScene';
import { qrOverflow } from '../../utils/codes/qrCapacity';
import { describePayload } from '../../utils/payloads/contentTypes';
import { DEFAULT_STYLE } from '../../utils/records/codeItem';
import { useQrContent } from './useQrContent';

const PLACEHOLDER_NOTE = 'A stand-in of the same size. The code is encrypted on Save or Export.';

/** The content, style, open panel and preview of a QR code, inside a template's `canvas` if given. */
export function useQrDraft(code, canvas) {
  const content = useQrContent(code.payload);
  const [initialStyle] = useState({ ...DEFAULT_STYLE, ...code.style });
  const [style, setStyle] = useState(initialStyle);
  const [panel, setPanel] = useState('content');

  const isSample = !content.payload;
  const payload = content.payload || SAMPLE_LINK;
  const { value: scene, error } = useLoaded(
    useCallback(
      () =>
        canvas
          ? canvasScene(canvasWithCode(canvas, { payload, style }))
          : codeScene({ format: 'qr', payload, style }),
      [canvas, payload, style],
    ),
  );

  /** Resolves to the finished code, or opens the content panel on its errors. */
  async function finish() {
    const finalPayload = await content.finish();
    if (finalPayload) return { format: 'qr', payload: finalPayload, style };
    setPanel('content');
    return undefined;
  }

  return {
    content,
    style,
    changeStyle: (part) => setStyle((current) => ({ ...current, ...part })),
    panel,
    setPanel,
    overflow: qrOverflow(payload, style),
    hasChanges: content.hasChanges || JSON.stringify(style) !== JSON.stringify(initialStyle),
    finish,
    preview: {
      scene,
      error,
      fault: content.fault,
      isSample,
      isFaded: isSample && !canvas && panel === 'content',
      summary: content.isPlaceholder ? PLACEHOLDER_NOTE : describePayload(payload),
    },
  };
}
