import IconButton from '../../components/IconButton';
import { useOpenExport } from '../../hooks/useOpenExport';
import { useTask } from '../../hooks/useTask';
import { designSubject } from '../../services/design/designSubject';
import { saveAsTemplate } from '../../stores/designActions';
import { saveNow } from '../../stores/designDraft';
import { closeTool, editLayer, redo, renameDesign, undo, useDesigner } from '../../stores/designer';
import { choose, prompt, showToast } from '../../stores/overlays';
import { sampleCodeOf } from '../../utils/canvas/asTemplate';
import { nameProblem } from '../../utils/canvas/designForms';

const askName = (title) =>
  prompt({ title, label: 'Name', initial: useDesigner.getState().name, validate: nameProblem });

async function rename() {
  const name = await askName('Rename design');
  if (name) renameDesign(name);
}

async function saveToLibrary() {
  await saveNow();
  showToast('Saved to the Library');
}

async function saveTemplate(run) {
  const name = await askName('Save as Template');
  if (!name) return;
  await run('Saving the template', async () => {
    await saveAsTemplate(name, useDesigner.getState().canvas);
    showToast({ title: 'Saved to your templates', detail: 'Its codes hold sample content' });
  });
}

/** A template's code scans, so nothing else would stop its sample from being printed. */
async function isReadyToExport(canvas) {
  const sample = sampleCodeOf(canvas);
  if (!sample) return true;
  const answer = await choose({
    title: 'The code is still a sample',
    message: `Whoever scans it gets ${sample.props.payload}`,
    icon: 'qr-code-outline',
    options: [
      { label: 'Edit the code', value: 'edit' },
      { label: 'Export anyway', value: 'export', variant: 'tinted' },
    ],
  });
  if (answer === 'edit') editLayer(sample);
  return answer === 'export';
}

const MENU = [
  { label: 'Save as Template', value: saveTemplate },
  { label: 'Save to Library', value: saveToLibrary, variant: 'neutral' },
  { label: 'Rename', value: rename, variant: 'neutral' },
];

export default function EditorActions() {
  const canUndo = useDesigner(({ past }) => past.length > 0);
  const canRedo = useDesigner(({ future }) => future.length > 0);
  const openExport = useOpenExport();
  const run = useTask();

  async function showMenu() {
    const title = useDesigner.getState().name;
    const action = await choose({ title, message: 'Edits save themselves.', options: MENU });
    await action?.(run);
  }

  async function exportDesign() {
    const { name, canvas } = useDesigner.getState();
    closeTool();
    if (await isReadyToExport(canvas)) openExport(designSubject(name, canvas));
  }

  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!canUndo}
        repeatable
        onPress={undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        disabled={!canRedo}
        repeatable
        onPress={redo}
      />
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={showMenu} />
      <IconButton
        icon="share-outline"
        label="Export"
        variant="filled"
        active
        onPress={exportDesign}
      />
    </>
  );
}
