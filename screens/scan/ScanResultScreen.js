import { useLocalSearchParams, useRouter } from 'expo-router';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import PayloadDetails from '../../components/PayloadDetails';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useGoBack } from '../../hooks/useGoBack';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { addToInventory } from '../../stores/addToInventory';
import { keepScan } from '../../stores/codeActions';
import { codes } from '../../stores/codes';
import { useImageScan } from '../../stores/imageScan';
import { showToast } from '../../stores/overlays';
import { CODE_FORMATS } from '../../utils/codes/formats';
import { useImageSearch } from './useImageSearch';

function SaveButton({ scan: { id, saved } }) {
  const router = useRouter();

  async function save() {
    keepScan(id);
    await codes.flush();
    showToast('Saved to the Library');
  }

  return (
    <Button
      title={saved ? 'Show in Library' : 'Save to Library'}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      variant={saved ? 'neutral' : 'tinted'}
      grow
      onPress={saved ? () => router.push({ pathname: '/code', params: { id } }) : save}
    />
  );
}

export default function ScanResultScreen() {
  const { id, from } = useLocalSearchParams();
  const router = useRouter();
  const goBack = useGoBack();
  const openEditor = useOpenEditor();
  const { lookCloser } = useImageSearch();
  const canLookCloser = useImageScan(({ image, isThorough }) => Boolean(image) && !isThorough);
  const scan = codes.useOne(id);

  if (!scan) {
    return (
      <Page title="Scan Result" modal>
        <EmptyState
          icon="scan-outline"
          title="This scan has been deleted"
          action={{ title: 'Go back', onPress: goBack }}
        />
      </Page>
    );
  }

  async function findOthers() {
    const found = await lookCloser();
    if (found?.length > 1) router.dismissTo('/scan-image');
    else if (found) showToast({ title: 'No other code in this image', tone: 'muted' });
  }

  const { format, payload, kind } = scan;
  const formatIcon = kind === 'qr' ? 'qr-code-outline' : 'barcode-outline';
  return (
    <Page title="Scan Result" modal footer={<SaveButton scan={scan} />}>
      <PayloadDetails
        payload={payload}
        badges={<Badge label={CODE_FORMATS[format].label} icon={formatIcon} />}
      />
      <Section>
        {kind === 'barcode' ? (
          <Row
            title="Add to inventory"
            icon="cube-outline"
            tone="success"
            trailing={<Icon name="add" tone="muted" />}
            onPress={() => addToInventory({ format, text: payload })}
          />
        ) : null}
        <Row
          title="Edit as new code"
          icon="create-outline"
          tone="purple"
          onPress={() => openEditor({ format, payload })}
        />
        {from === 'image' && canLookCloser ? (
          <Row
            title="Look for more codes"
            description="Searches the image more closely"
            icon="search"
            onPress={findOthers}
          />
        ) : null}
      </Section>
    </Page>
  );
}
