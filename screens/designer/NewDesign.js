import { useState } from 'react';
import Card from '../../components/Card';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Section from '../../components/Section';
import TemplateSheet from '../templates/TemplateSheet';
import CustomSizeForm from './CustomSizeForm';
import SizePresets from './SizePresets';

/** `onChoose` gets a `{ template }` id or a `{ size }`. */
export default function NewDesign({ onChoose }) {
  const [isBrowsing, setBrowsing] = useState(false);
  const chooseSize = (size) => onChoose({ size });
  return (
    <Page title="New design">
      <Section>
        <Row
          icon="sparkles-outline"
          tone="purple"
          title="Start from a template"
          description="Menus, cards, posters and more"
          onPress={() => setBrowsing(true)}
        />
      </Section>
      <Card title="Blank canvas" icon="document-outline">
        <SizePresets onChoose={chooseSize} />
      </Card>
      <Card title="Custom size" icon="resize-outline">
        <CustomSizeForm action="Create" onSubmit={chooseSize} />
      </Card>
      <TemplateSheet
        visible={isBrowsing}
        onPick={(template) => onChoose({ template })}
        onClose={() => setBrowsing(false)}
      />
    </Page>
  );
}
