import { MAX_QUANTITY } from '../constants/inventory';
import { newId } from '../services/random';
import { findByBarcode } from '../utils/inventory/barcodes';
import { now } from '../utils/records/fields';
import { inventory } from './inventory';

export const saveItem = (fields) => inventory.put({ id: newId(), ...fields, updatedAt: now() });

export function changeQuantity(id, change) {
  const item = inventory.find(id);
  const quantity = Math.min(MAX_QUANTITY, Math.max(0, item.quantity + change));
  return saveItem({ ...item, quantity });
}

/** Adds one to the item with this code, or starts an item at 1. Returns `{ item, isNew, undo }`. */
export function countScan({ format, text, name }) {
  const known = findByBarcode(inventory.all(), { format, barcode: text });
  const item = known
    ? changeQuantity(known.id, 1)
    : saveItem({ format, barcode: text, name: name ?? '', quantity: 1 });

  function undo() {
    const current = inventory.find(item.id);
    if (current === item && !known) inventory.remove(item.id);
    else if (current) changeQuantity(item.id, -1);
  }

  return { item, isNew: !known, undo };
}
