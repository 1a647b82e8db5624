import { invoiceEditSchema } from '../utils/records/invoice';
import { defineCollection } from './defineCollection';
import { invoices } from './invoices';

/** What is typed into the invoice editor and not yet saved, in case the system closes the app. */
export const invoiceEdits = defineCollection({
  key: 'invoiceEdits',
  label: 'Unsaved invoices',
  schema: invoiceEditSchema,
});

// A new invoice gets another id each time its editor opens.
export const editKeyOf = (id) => (invoices.find(id) ? id : 'new');

export const unsavedForm = (id) => invoiceEdits.find(editKeyOf(id))?.form;

export function keepUnsavedForm(id, form) {
  if (!invoiceEdits.isLocked()) invoiceEdits.put({ id: editKeyOf(id), form });
}

export function forgetEdit(key) {
  if (invoiceEdits.find(key)) invoiceEdits.remove(key);
}
