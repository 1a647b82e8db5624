import { useRouter } from 'expo-router';
import Row from '../../../components/Row';
import Section from '../../../components/Section';

/** A card of tools, which open on the saved PDF `docId` if one is given. */
export default function ToolSection({ title, tools, docId }) {
  const router = useRouter();
  const params = docId ? { doc: docId } : {};
  return (
    <Section title={title}>
      {tools.map(({ route, section, takesPdf, ...row }) => (
        <Row key={route} onPress={() => router.push({ pathname: route, params })} {...row} />
      ))}
    </Section>
  );
}
