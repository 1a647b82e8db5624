import { useRouter } from 'expo-router';
import Row from '../../components/Row';
import Section from '../../components/Section';
import TabPage from '../../components/TabPage';

const SECTIONS = {
  Business: [
    {
      title: 'Inventory',
      description: 'Count stock by scanning it',
      icon: 'cube-outline',
      tone: 'warning',
      route: '/inventory',
    },
    {
      title: 'Invoices',
      description: 'Draft, issue and mark as paid',
      icon: 'receipt-outline',
      tone: 'success',
      route: '/invoices',
    },
  ],
  Tools: [
    {
      title: 'Colour Picker',
      description: 'Take colours from any picture',
      icon: 'color-palette-outline',
      tone: 'pink',
      route: '/colours',
    },
    {
      title: 'Signatures',
      description: 'Draw once, then sign any PDF',
      icon: 'create-outline',
      tone: 'indigo',
      route: '/signatures',
    },
  ],
  App: [
    {
      title: 'Settings',
      description: 'Theme, scanning and backup',
      icon: 'settings-outline',
      tone: 'muted',
      route: '/settings',
    },
  ],
};

export default function MoreScreen() {
  const router = useRouter();
  return (
    <TabPage title="More" subtitle="Everything stays on this device">
      {Object.entries(SECTIONS).map(([title, rows]) => (
        <Section key={title} title={title}>
          {rows.map(({ route, ...row }) => (
            <Row key={route} onPress={() => router.push(route)} {...row} />
          ))}
        </Section>
      ))}
    </TabPage>
  );
}
