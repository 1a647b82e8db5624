import DraftSheet from '../../components/codeEditor/DraftSheet';
import QrPanels from './QrPanels';
import QrPreview from './QrPreview';
import { useQrDraft } from './useQrDraft';

export default function QrEditSheet({ code, onDone, onClose }) {
  const draft = useQrDraft(code);

  async function finish() {
    const finished = await draft.finish();
    if (finished) await onDone(finished);
  }

  return (
    <DraftSheet
      title="QR code"
      pinned={<QrPreview draft={draft} />}
      hasChanges={draft.hasChanges}
      canFinish={!draft.overflow}
      onFinish={finish}
      onClose={onClose}
    >
      <QrPanels draft={draft} />
    </DraftSheet>
  );
}
