import { nameOf } from '../utils/inventory/itemForm';
import { countScan } from './inventoryActions';
import { showToast } from './overlays';

/** Counts one `{ format, text, name? }` and says so in a toast with Undo. Returns the item. */
export function addToInventory(code) {
  const { item, isNew, undo } = countScan(code);
  showToast({
    title: isNew ? 'New item, quantity 1' : `Quantity is now ${item.quantity}`,
    detail: nameOf(item),
    icon: isNew ? 'add' : 'checkmark',
    action: { label: 'Undo', onPress: undo },
  });
  return item;
}
