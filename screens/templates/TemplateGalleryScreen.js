import { useState } from 'react';
import Page from '../../components/Page';
import TemplateBrowser from './TemplateBrowser';
import TemplateDetailSheet from './TemplateDetailSheet';

export default function TemplateGalleryScreen() {
  const [chosen, setChosen] = useState(null);
  return (
    <Page title="Template Gallery" scroll={false}>
      <TemplateBrowser onPress={setChosen} />
      {chosen ? <TemplateDetailSheet template={chosen} onClose={() => setChosen(null)} /> : null}
    </Page>
  );
}
