import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Inline from '../../components/Inline';
import Row from '../../components/Row';
import Section from '../../components/Section';
import TabPage from '../../components/TabPage';
import Tappable from '../../components/Tappable';
import { RADIUS, SHADOW, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';

const KINDS = [
  {
    title: 'QR code',
    hint: 'Links, Wi-Fi, contacts and secrets',
    icon: 'qr-code-outline',
    tone: 'accent',
    route: '/qr-editor',
  },
  {
    title: 'Barcode',
    hint: 'Twelve formats, checked as you type',
    icon: 'barcode-outline',
    tone: 'indigo',
    route: '/barcode-editor',
  },
  {
    title: 'Design',
    hint: 'Cards and posters, with or without a code',
    icon: 'color-wand-outline',
    tone: 'pink',
    route: '/designer',
  },
  {
    title: 'Invoice',
    hint: 'Totals, tax and a code to pay by',
    icon: 'receipt-outline',
    tone: 'success',
    route: '/invoice',
  },
];

export default function CreateScreen() {
  const { colors } = useTheme();
  const router = useRouter();
  return (
    <TabPage title="Create" subtitle="What would you like to make?">
      <Inline wrap gap={SPACE.md} align="stretch">
        {KINDS.map(({ title, hint, icon, tone, route }) => (
          <Tappable
            key={route}
            label={title}
            accessibilityHint={hint}
            onPress={() => router.push(route)}
            style={[styles.tile, { backgroundColor: colors.card }]}
          >
            <IconTile icon={icon} tone={tone} size={48} />
            <AppText variant="cardTitle" unbroken style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption" tone="muted">
              {hint}
            </AppText>
          </Tappable>
        ))}
      </Inline>
      <Section>
        <Row
          icon="sparkles-outline"
          tone="purple"
          title="Template Gallery"
          description="Ready-made designs, still and animated"
          onPress={() => router.push('/templates')}
        />
      </Section>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    ...SHADOW.card,
  },
  title: { marginTop: 10 },
});
