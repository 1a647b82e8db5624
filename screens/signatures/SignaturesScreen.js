import { useRouter } from 'expo-router';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import SwipeList from '../../components/SwipeList';
import { SIGNATURE_FORMATS } from '../../constants/signatures';
import { useOpenExport } from '../../hooks/useOpenExport';
import { deleteRecord, renameRecord } from '../../stores/namedRecords';
import { choose } from '../../stores/overlays';
import { signatures } from '../../stores/signatures';
import { signatureScene } from '../../utils/signatures/strokes';
import SignatureCard from './SignatureCard';

export default function SignaturesScreen() {
  const router = useRouter();
  const openExport = useOpenExport();
  const saved = signatures.useAll();
  const draw = {
    title: 'Draw a signature',
    icon: 'add',
    onPress: () => router.push('/signature-pad'),
  };

  const exportOne = ({ name, strokes }) =>
    openExport({ name, sceneAt: async () => signatureScene(strokes), formats: SIGNATURE_FORMATS });
  const remove = (signature) => deleteRecord(signatures, signature);

  async function showActions(signature) {
    const act = await choose({
      title: signature.name,
      options: [
        { label: 'Export', value: exportOne },
        { label: 'Rename', value: (one) => renameRecord(signatures, one), variant: 'tinted' },
        { label: 'Delete', value: remove, variant: 'tinted', tone: 'danger' },
      ],
    });
    await act?.(signature);
  }

  const renderSignature = (signature) => (
    <SignatureCard
      signature={signature}
      onPress={() => showActions(signature)}
      trailing={
        <IconButton
          icon="share-outline"
          tone="accent"
          label={`Export ${signature.name}`}
          onPress={() => exportOne(signature)}
        />
      }
    />
  );

  return (
    <Page
      title="Signatures"
      scroll={false}
      footer={saved.length > 0 ? <Button grow {...draw} /> : null}
    >
      <SwipeList
        data={saved}
        labelOf={(signature) => signature.name}
        renderItem={renderSignature}
        onDelete={remove}
        empty={
          <EmptyState
            icon="pencil-outline"
            title="No signatures yet"
            hint="Draw one once, then sign any PDF."
            action={draw}
          />
        }
      />
    </Page>
  );
}
