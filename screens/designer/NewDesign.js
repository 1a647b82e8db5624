import { useRouter } from 'expo-router';
import Card from '../../components/Card';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Section from '../../components/Section';
import CustomSizeForm from './CustomSizeForm';
import SizePresets from './SizePresets';

export default function NewDesign({ onChoose }) {
  const router = useRouter();
  return (
    <Page title="New design">
      <Section>
        <Row
          icon="sparkles-outline"
          tone="purple"
          title="Start from a template"
          description="Menus, cards, posters and more"
          onPress={() => router.replace('/templates')}
        />
      </Section>
      <Card title="Blank canvas" icon="document-outline">
        <SizePresets onChoose={onChoose} />
      </Card>
      <Card title="Custom size" icon="resize-outline">
        <CustomSizeForm action="Create" onSubmit={onChoose} />
      </Card>
    </Page>
  );
}
