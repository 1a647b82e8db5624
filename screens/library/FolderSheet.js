import { View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { createFolder } from '../../stores/folderActions';
import { folders } from '../../stores/folders';
import { byName } from '../../utils/library/filters';
import { askFolderName } from './askFolderName';

const UNFILED = { id: null, name: 'Unfiled' };

/** `onPick` gets a folder, whose id is null for Unfiled. */
export default function FolderSheet({ visible, currentId, onPick, onClose }) {
  const choices = [UNFILED, ...byName(folders.useAll())];

  async function pickNew() {
    const name = await askFolderName();
    if (name) onPick(createFolder(name));
  }

  return (
    <Sheet
      visible={visible}
      title="Move to folder"
      onClose={onClose}
      footer={<Button title="New folder" icon="add" variant="tinted" grow onPress={pickNew} />}
    >
      <View>
        {choices.map((folder) => (
          <Row
            key={folder.id}
            title={folder.name}
            icon={folder.id ? 'folder' : 'file-tray-outline'}
            tone={folder.id ? 'accent' : 'muted'}
            trailing={folder.id === currentId && <Icon name="checkmark" tone="accent" />}
            onPress={() => onPick(folder)}
          />
        ))}
      </View>
    </Sheet>
  );
}
