import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import Card from '../../components/Card';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Segmented from '../../components/Segmented';
import SwitchRow from '../../components/SwitchRow';
import { clearHistory } from '../../stores/codeActions';
import { codes } from '../../stores/codes';
import { confirm, showToast } from '../../stores/overlays';
import { sellerProfile } from '../../stores/sellerProfile';
import { settings } from '../../stores/settings';
import { settingsSchema } from '../../utils/records/settings';
import BackupSection from './BackupSection';

const THEMES = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

const EXPORT_FORMATS = settingsSchema.shape.exportFormat
  .unwrap()
  .options.map((value) => ({ value, label: value.toUpperCase() }));

async function askToClearHistory() {
  const isConfirmed = await confirm({
    title: 'Clear scan history?',
    message: 'Scans that are saved, favourite, in a folder or on an invoice are kept.',
    confirmLabel: 'Clear',
    destructive: true,
  });
  if (!isConfirmed) return;
  clearHistory();
  await codes.flush();
  showToast('History cleared');
}

export default function SettingsScreen() {
  const router = useRouter();
  const values = settings.useValue();
  const seller = sellerProfile.useValue();
  const bind = (name) => ({
    value: values[name],
    onChange: (value) => settings.set({ [name]: value }),
  });

  return (
    <Page title="Settings">
      <Card>
        <Segmented label="Theme" options={THEMES} {...bind('theme')} />
        <Segmented
          label="Default export format"
          options={EXPORT_FORMATS}
          {...bind('exportFormat')}
        />
      </Card>
      <Section title="Scanning">
        <SwitchRow title="Haptics" description="A tap when a code is read" {...bind('haptics')} />
        <SwitchRow
          title="Auto-open URLs"
          description="Web links only, and never one that looks misleading"
          {...bind('autoOpenUrls')}
        />
        <Row title="Clear history" destructive trailing={false} onPress={askToClearHistory} />
      </Section>
      <Section title="Invoices">
        <Row
          title="Seller profile"
          description={seller.name || 'Your name, address and logo'}
          onPress={() => router.push('/seller')}
        />
      </Section>
      <BackupSection />
      <Section title="About">
        <Row
          title="Privacy"
          description="No account, no analytics and no network calls. What you make stays on this device until you share it."
        />
        <Row title="Licences" onPress={() => router.push('/licences')} />
        <Row title="Version" value={Constants.expoConfig?.version} />
      </Section>
    </Page>
  );
}
