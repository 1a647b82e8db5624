import { useRouter } from 'expo-router';
import { useState } from 'react';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { addToInventory } from '../../stores/addToInventory';
import { duplicateCode, keepScan } from '../../stores/codeActions';
import { codes } from '../../stores/codes';
import { moveCodes } from '../../stores/folderActions';
import { folders } from '../../stores/folders';
import { prompt, showToast } from '../../stores/overlays';
import { codeNameProblem } from '../../utils/library/names';
import { whenText } from '../../utils/words';
import FolderSheet from './FolderSheet';

export default function CodeOptions({ code }) {
  const { id, format, payload } = code;
  const router = useRouter();
  const folder = folders.useOne(code.folderId);
  const [isMoving, setMoving] = useState(false);

  async function rename() {
    const initial = code.name ?? '';
    const name = await prompt({
      title: 'Name this code',
      label: 'Name',
      initial,
      validate: codeNameProblem,
    });
    if (name !== null) codes.update(id, { name, saved: true });
  }

  function move(target) {
    moveCodes([id], target.id);
    setMoving(false);
  }

  async function duplicate() {
    const copy = duplicateCode(code);
    await codes.flush();
    router.setParams({ id: copy.id });
    showToast({ title: 'Duplicated', detail: 'You are looking at the copy' });
  }

  return (
    <>
      <Section>
        <Row title="Name" value={code.name || 'None'} onPress={rename} />
        <Row title="Folder" value={folder?.name ?? 'Unfiled'} onPress={() => setMoving(true)} />
        <Row
          title={code.source === 'scanned' ? 'Scanned' : 'Created'}
          value={whenText(code.createdAt)}
        />
      </Section>
      <Section>
        {code.saved ? null : (
          <Row icon="bookmark-outline" title="Save to Library" onPress={() => keepScan(id)} />
        )}
        <Row icon="copy-outline" title="Duplicate" onPress={duplicate} />
        <Row
          icon="print-outline"
          tone="indigo"
          title="Print labels"
          onPress={() => router.push({ pathname: '/labels', params: { ids: id } })}
        />
        <Row
          icon="color-wand-outline"
          tone="pink"
          title="Use in a design"
          onPress={() => router.push({ pathname: '/designer', params: { code: id } })}
        />
        {code.kind === 'barcode' ? (
          <Row
            icon="cube-outline"
            tone="warning"
            title="Add to inventory"
            onPress={() => addToInventory({ format, text: payload, name: code.name })}
          />
        ) : null}
      </Section>
      <FolderSheet
        visible={isMoving}
        currentId={folder?.id ?? null}
        onPick={move}
        onClose={() => setMoving(false)}
      />
    </>
  );
}
