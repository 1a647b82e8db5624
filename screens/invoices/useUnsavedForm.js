import { useEffect } from 'react';
import { editKeyOf, forgetEdit, keepUnsavedForm } from '../../stores/invoiceEdits';

/**
 * Stores a form's text as it is typed. Unmounting forgets nothing, because Android also unmounts
 * the app when it reclaims memory.
 */
export function useUnsavedForm(id, { getValues, watch }, hasChanges) {
  useEffect(() => {
    if (!hasChanges) return forgetEdit(editKeyOf(id));
    const keep = () => keepUnsavedForm(id, getValues());
    keep();
    return watch(keep).unsubscribe;
  }, [id, getValues, watch, hasChanges]);
}
