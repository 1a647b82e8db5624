import EditorActions from '../../components/codeEditor/EditorActions';
import LivePreview from '../../components/codeEditor/LivePreview';
import Page from '../../components/Page';
import { useEditedCode } from '../../hooks/useEditedCode';
import { useOpenExport } from '../../hooks/useOpenExport';
import { useSaveCode } from '../../hooks/useSaveCode';
import { subjectOfCode } from '../../stores/subjectOfCode';
import BarcodeForm from './BarcodeForm';
import { useBarcodeDraft } from './useBarcodeDraft';

export default function BarcodeEditorScreen() {
  const edited = useEditedCode();
  const draft = useBarcodeDraft(edited);
  const save = useSaveCode(edited.id, draft.hasChanges);
  const openExport = useOpenExport();
  const { code } = draft;

  return (
    <Page
      title="Barcode Editor"
      pinned={<LivePreview preview={draft.preview} isWide />}
      footer={
        <EditorActions
          disabled={!code}
          onExport={async () => openExport(await subjectOfCode({ ...edited, ...code }))}
          onSave={() => save(code)}
        />
      }
    >
      <BarcodeForm draft={draft} />
    </Page>
  );
}
