import { useState } from 'react';
import { SAMPLE_LINK } from '../../constants/designer';
import { useCodeStyle } from '../../hooks/useCodeStyle';
import { qrOverflow } from '../../utils/codes/qrCapacity';
import { useQrContent } from './useQrContent';

/** The content, style and open panel of a QR code. `payload` is a sample until the form is valid. */
export function useQrDraft(code) {
  const content = useQrContent(code.payload);
  const { style, changeStyle, isRestyled } = useCodeStyle(code.style);
  const [panel, setPanel] = useState('content');
  const payload = content.payload || SAMPLE_LINK;

  /** Resolves to the finished code, or opens the content panel on its errors. */
  async function finish() {
    const finalPayload = await content.finish();
    if (finalPayload) return { format: 'qr', payload: finalPayload, style };
    setPanel('content');
    return undefined;
  }

  return {
    content,
    payload,
    style,
    changeStyle,
    panel,
    setPanel,
    overflow: qrOverflow(payload, style),
    hasChanges: content.hasChanges || isRestyled,
    finish,
  };
}
