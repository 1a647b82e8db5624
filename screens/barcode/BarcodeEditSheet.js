import DraftSheet from '../../components/codeEditor/DraftSheet';
import LivePreview from '../../components/codeEditor/LivePreview';
import BarcodeForm from './BarcodeForm';
import { useBarcodeDraft } from './useBarcodeDraft';

export default function BarcodeEditSheet({ code, onDone, onClose }) {
  const draft = useBarcodeDraft(code);
  return (
    <DraftSheet
      title="Barcode"
      pinned={<LivePreview preview={draft.preview} isWide />}
      hasChanges={draft.hasChanges}
      canFinish={Boolean(draft.code)}
      onFinish={() => onDone(draft.code)}
      onClose={onClose}
    >
      <BarcodeForm draft={draft} />
    </DraftSheet>
  );
}
