import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import Page from '../../components/Page';
import { codes } from '../../stores/codes';
import { createFolder, deleteFolder } from '../../stores/folderActions';
import { folders } from '../../stores/folders';
import { showUndoToast } from '../../stores/overlays';
import { countOf } from '../../utils/words';
import { askFolderName } from './askFolderName';

async function add() {
  const name = await askFolderName();
  if (name) createFolder(name);
}

async function rename(folder) {
  const name = await askFolderName(folder);
  if (name) folders.update(folder.id, { name });
}

const remove = (folder) =>
  showUndoToast('Folder deleted', deleteFolder(folder.id), 'Its codes are in Unfiled');

export default function FoldersScreen() {
  const allFolders = folders.useAll();
  const allCodes = codes.useAll();
  const countIn = (folder) => allCodes.filter((code) => code.folderId === folder.id).length;

  return (
    <Page title="Folders" footer={<Button title="New folder" icon="add" grow onPress={add} />}>
      {allFolders.length === 0 ? (
        <EmptyState
          icon="folder-open-outline"
          title="No folders yet"
          hint="Sort codes by shop, class or client."
        />
      ) : null}
      {allFolders.map((folder) => (
        <ListCard
          key={folder.id}
          leading={<IconTile icon="folder" />}
          title={folder.name}
          label={`Rename ${folder.name}`}
          caption={countOf(countIn(folder), 'code')}
          onPress={() => rename(folder)}
          trailing={
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={`Delete ${folder.name}`}
              onPress={() => remove(folder)}
            />
          }
        />
      ))}
    </Page>
  );
}
