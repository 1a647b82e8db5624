import { useLocalSearchParams, useRouter } from 'expo-router';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import PayloadDetails from '../../components/PayloadDetails';
import { useGoBack } from '../../hooks/useGoBack';
import { useOpenExport } from '../../hooks/useOpenExport';
import { codes } from '../../stores/codes';
import { subjectOfCode } from '../../stores/subjectOfCode';
import { CODE_FORMATS } from '../../utils/codes/formats';
import { titleOf } from '../../utils/library/filters';
import CodeArtwork from './CodeArtwork';
import CodeOptions from './CodeOptions';
import { deleteCode } from './deleteCode';
import StarButton from './StarButton';

export default function CodeDetailScreen() {
  const { id } = useLocalSearchParams();
  const code = codes.useOne(id);
  const router = useRouter();
  const goBack = useGoBack();
  const openExport = useOpenExport();

  if (!code) {
    return (
      <Page title="Code">
        <EmptyState icon="qr-code-outline" title="This code has been deleted" />
      </Page>
    );
  }

  function remove() {
    goBack();
    deleteCode(code);
  }

  const editor = code.kind === 'qr' ? '/qr-editor' : '/barcode-editor';
  const actions = (
    <>
      <StarButton code={code} />
      <IconButton icon="trash-outline" tone="danger" label="Delete" onPress={remove} />
    </>
  );
  const footer = (
    <>
      <Button
        title="Edit"
        icon="create-outline"
        variant="tinted"
        grow
        onPress={() => router.push({ pathname: editor, params: { id } })}
      />
      <Button
        title="Export"
        icon="share-outline"
        grow
        onPress={async () => openExport(await subjectOfCode(code))}
      />
    </>
  );

  return (
    <Page title={titleOf(code)} actions={actions} footer={footer}>
      <CodeArtwork code={code} />
      <PayloadDetails
        payload={code.payload}
        badges={<Badge label={CODE_FORMATS[code.format]?.label ?? code.format} />}
      />
      <CodeOptions code={code} />
    </Page>
  );
}
