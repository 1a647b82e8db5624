import { useState } from 'react';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import { useLoaded } from '../../hooks/useLoaded';

const loadLicences = async () => (await import('../../generated/licences.json')).default;

export default function LicencesScreen() {
  const { value: groups = [], error } = useLoaded(loadLicences);
  const [shown, setShown] = useState(null);

  return (
    <Page title="Licences">
      {error ? <Notice tone="danger" message={error.message} /> : null}
      {groups.map(({ title, entries }) => (
        <Section key={title} title={title}>
          {entries.map((entry) => (
            <Row
              key={entry.name}
              title={entry.name}
              value={entry.licence}
              onPress={() => setShown(entry)}
            />
          ))}
        </Section>
      ))}
      <Sheet visible={shown !== null} title={shown?.name} onClose={() => setShown(null)}>
        <AppText variant="caption" selectable>
          {shown?.text}
        </AppText>
      </Sheet>
    </Page>
  );
}
