import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import Page from '../../components/Page';
import { useEditedCode } from '../../hooks/useEditedCode';
import { useLoaded } from '../../hooks/useLoaded';
import { loadTemplate } from '../../stores/templateActions';
import { styleInTemplate } from '../../utils/codes/templateStyle';
import QrEditor from './QrEditor';

/** Loads the template that the address or the saved code names, then opens the editor. */
export default function QrEditorScreen() {
  const edited = useEditedCode();
  const { template: chosenId } = useLocalSearchParams();
  const templateId = chosenId ?? edited.templateId;
  const {
    value: template,
    error,
    isLoading,
  } = useLoaded(
    useCallback(() => (templateId ? loadTemplate(templateId) : undefined), [templateId]),
  );
  if (templateId && isLoading) return <Page title="QR Editor" />;

  const style =
    chosenId && template ? styleInTemplate(edited.style, template.canvas) : edited.style;
  return (
    <QrEditor
      edited={{ ...edited, style }}
      initialTemplate={template}
      notice={error && `The code is shown without its template. ${error.message}`}
    />
  );
}
