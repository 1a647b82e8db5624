import { useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import EditorActions from '../../components/codeEditor/EditorActions';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { useOpenExport } from '../../hooks/useOpenExport';
import { useSaveCode } from '../../hooks/useSaveCode';
import { subjectOfCode } from '../../stores/subjectOfCode';
import { loadTemplate } from '../../stores/templateActions';
import { styleInTemplate, styleOutOfTemplate } from '../../utils/codes/templateStyle';
import TemplateSheet from '../templates/TemplateSheet';
import QrPanels from './QrPanels';
import QrPreview from './QrPreview';
import TemplatePanel from './TemplatePanel';
import { useQrDraft } from './useQrDraft';

/** `edited` is the code to start from, and `notice` says why its template is missing. */
export default function QrEditor({ edited, initialTemplate, notice }) {
  const router = useRouter();
  const openExport = useOpenExport();
  const scroller = useRef(null);
  const ownStyle = useRef(undefined);
  const [template, setTemplate] = useState(initialTemplate);
  const [isChoosing, setChoosing] = useState(false);
  const draft = useQrDraft(edited);
  const hasChanges = draft.hasChanges || template?.id !== initialTemplate?.id;
  const save = useSaveCode(edited.id, hasChanges);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [draft.panel]);

  function showPanel(panel) {
    draft.setPanel(panel);
    if (panel === 'template' && !template) setChoosing(true);
  }

  async function applyTemplate(id) {
    const chosen = await loadTemplate(id);
    if (!template) ownStyle.current = draft.style;
    setChoosing(false);
    setTemplate(chosen);
    draft.changeStyle(styleInTemplate(draft.style, chosen.canvas));
  }

  function removeTemplate() {
    setTemplate(undefined);
    draft.changeStyle(styleOutOfTemplate(draft.style, ownStyle.current));
  }

  async function finish() {
    const code = await draft.finish();
    return code && { ...code, templateId: template?.id ?? null };
  }

  async function exportCode() {
    const code = await finish();
    if (code) openExport(await subjectOfCode({ ...edited, ...code }));
  }

  async function saveThen(leave) {
    const code = await finish();
    if (code) await save(code, leave);
  }

  function openDesigner() {
    const designer = (params) => ({
      pathname: '/designer',
      params: { template: template.id, ...params },
    });
    const isBlank = !draft.content.payload && !draft.content.hasChanges;
    return isBlank
      ? router.push(designer())
      : saveThen((code) => router.replace(designer({ code })));
  }

  return (
    <Page
      title="QR Editor"
      scrollProps={{ ref: scroller }}
      pinned={
        <QrPreview draft={draft} canvas={template?.canvas} offersTemplates onPanel={showPanel} />
      }
      footer={
        <EditorActions
          disabled={Boolean(draft.overflow)}
          onExport={exportCode}
          onSave={() => saveThen()}
        />
      }
    >
      {notice && !template ? <Notice tone="warning" message={notice} /> : null}
      {draft.panel === 'template' ? (
        <TemplatePanel
          template={template}
          onChoose={() => setChoosing(true)}
          onRemove={removeTemplate}
          onOpenDesigner={openDesigner}
        />
      ) : (
        <QrPanels draft={draft} />
      )}
      <TemplateSheet
        visible={isChoosing}
        onlyWithQr
        onPick={applyTemplate}
        onClose={() => setChoosing(false)}
      />
    </Page>
  );
}
