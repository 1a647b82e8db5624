import { useCallback } from 'react';
import { useLoaded } from '../../hooks/useLoaded';
import { useExportSubject } from '../../stores/exportSubject';
import ExportForm from './ExportForm';
import WaitingPage from './WaitingPage';

const NO_SUBJECT = {
  title: 'Nothing to export',
  hint: 'Open a code, design or signature, then tap Export.',
};

export default function ExportScreen() {
  const subject = useExportSubject((state) => state.subject);
  const drawFirstFrame = useCallback(() => subject?.sceneAt(0), [subject]);
  const { value: scene, error, isLoading } = useLoaded(drawFirstFrame);

  if (scene && !isLoading) return <ExportForm subject={subject} scene={scene} />;
  const failure = error && { title: 'This can’t be exported', hint: error.message };
  return <WaitingPage modal title="Export" problem={subject ? failure : NO_SUBJECT} />;
}
