import { useRouter } from 'expo-router';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import Page from '../../components/Page';
import { codes } from '../../stores/codes';
import { createFolder, deleteFolder } from '../../stores/folderActions';
import { folders } from '../../stores/folders';
import { showInLibrary } from '../../stores/libraryView';
import { showUndoToast } from '../../stores/overlays';
import { byName } from '../../utils/library/filters';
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
  const router = useRouter();
  const allFolders = byName(folders.useAll());
  const allCodes = codes.useAll();
  const countIn = (folder) => allCodes.filter((code) => code.folderId === folder.id).length;

  function open(folder) {
    showInLibrary(folder.id);
    router.dismissTo('/library');
  }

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
          titleLines={2}
          caption={countOf(countIn(folder), 'code')}
          onPress={() => open(folder)}
          trailing={
            <>
              <IconButton
                icon="create-outline"
                tone="muted"
                label={`Rename ${folder.name}`}
                onPress={() => rename(folder)}
              />
              <IconButton
                icon="trash-outline"
                tone="danger"
                label={`Delete ${folder.name}`}
                onPress={() => remove(folder)}
              />
            </>
          }
        />
      ))}
    </Page>
  );
}
