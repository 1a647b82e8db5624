import { MAX_CODE_NAME, MAX_FOLDER_NAME } from '../../constants/library';

/** What is wrong with a trimmed folder name, if anything. `others` are the other folders. */
export function folderNameProblem(name, others) {
  if (name === '') return 'Enter a name.';
  if (name.length > MAX_FOLDER_NAME) return `Use ${MAX_FOLDER_NAME} characters or fewer.`;
  const isTaken = others.some((folder) => folder.name.toLowerCase() === name.toLowerCase());
  return isTaken ? 'There is already a folder with this name.' : undefined;
}

export const codeNameProblem = (name) =>
  name.length > MAX_CODE_NAME ? `Use ${MAX_CODE_NAME} characters or fewer.` : undefined;
