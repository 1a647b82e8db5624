import { folders } from '../../stores/folders';
import { prompt } from '../../stores/overlays';
import { folderNameProblem } from '../../utils/library/names';

/** Asks for the name of a new folder, or a new name for `folder`. Resolves to null if cancelled. */
export function askFolderName(folder) {
  const others = folders.all().filter((other) => other !== folder);
  return prompt({
    title: folder ? 'Rename folder' : 'New folder',
    label: 'Folder name',
    initial: folder?.name,
    confirmLabel: folder ? 'Rename' : 'Create',
    validate: (name) => folderNameProblem(name, others),
  });
}
