import { codes } from '../../stores/codes';
import { showUndoToast } from '../../stores/overlays';
import { titleOf } from '../../utils/library/filters';

export const deleteCode = (code) =>
  showUndoToast('Code deleted', codes.remove(code.id), titleOf(code));
