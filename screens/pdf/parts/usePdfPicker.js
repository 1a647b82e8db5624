import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTask } from '../../../hooks/useTask';
import { pickDocuments } from '../../../services/files/pickDocuments';
import { openPicked, sourceOf } from '../../../services/pdf/pickedPdfs';
import { choose } from '../../../stores/overlays';
import { pdfDocs } from '../../../stores/pdfDocs';
import ListSheet from './ListSheet';
import PdfCard from './PdfCard';

function showRefusals(refused) {
  const lines = refused.map(({ name, error }) => `${name}: ${error.message}`);
  const isOne = refused.length === 1;
  return choose({
    title: isOne ? refused[0].name : `${refused.length} files were left out`,
    message: isOne ? refused[0].error.message : lines.join('\n\n'),
    icon: 'alert-circle',
    tone: 'danger',
    options: [],
    cancelLabel: 'OK',
  });
}

/** The saved PDF that a tool was opened on, as a source, or undefined. */
export function useFirstSource() {
  const doc = pdfDocs.find(useLocalSearchParams().doc);
  return useState(() => doc && sourceOf(doc))[0];
}

/**
 * Gives `{ pickFiles, pickSaved, sheet }`, which hand sources to `onPick`. `pickSaved` is undefined
 * while nothing is saved, and `sheet` must be rendered. `toChange` refuses locked files at once.
 */
export function usePdfPicker({ multiple = false, toChange = false, onPick }) {
  const run = useTask();
  const docs = pdfDocs.useAll();
  const [isBrowsing, setBrowsing] = useState(false);

  async function pickFiles() {
    const picked = await pickDocuments({ type: 'application/pdf', multiple });
    if (picked.length === 0) return;
    const opened = await run('Opening', (task) => openPicked(picked, { toChange }, task));
    if (opened?.sources.length > 0) onPick(opened.sources);
    if (opened?.refused.length > 0) await showRefusals(opened.refused);
  }

  function takeSaved(doc) {
    setBrowsing(false);
    onPick([sourceOf(doc)]);
  }

  return {
    pickFiles,
    pickSaved: docs.length > 0 ? () => setBrowsing(true) : undefined,
    sheet: (
      <ListSheet
        visible={isBrowsing}
        title="Saved PDFs"
        data={docs}
        renderItem={(doc) => <PdfCard doc={doc} onPress={() => takeSaved(doc)} />}
        onClose={() => setBrowsing(false)}
      />
    ),
  };
}
