import { AppError } from '../utils/AppError';
import { codeScene } from '../utils/codes/codeScene';
import { formatInvoiceNumber, nextNumber } from '../utils/invoices/numbering';
import { invoiceTotals } from '../utils/invoices/totals';
import { codes } from './codes';
import { editKeyOf, forgetEdit } from './invoiceEdits';
import { invoices } from './invoices';
import { sellerProfile } from './sellerProfile';

let lastChange = Promise.resolve();

/** Changes run one at a time, so that each sees what the one before has written. */
function inTurn(change) {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

function refuseUnlessDraft(invoice) {
  if (invoice && invoice.status !== 'draft') {
    throw new AppError(
      'read-only',
      `Invoice ${invoice.number} is issued, so it can't be changed or deleted.`,
    );
  }
}

/** A code as an invoice prints it: always on its own background, whatever colour that is. */
export const codeSnapshot = ({ format, payload, style }) =>
  codeScene({ format, payload, style: { ...style, transparentBg: false } });

/** A draft follows edits to its code, and keeps the last picture once the code is deleted. */
export async function withCurrentCode(invoice) {
  const item = invoice.status === 'draft' && codes.find(invoice.codeItemId);
  return item ? { ...invoice, snapshot: { code: await codeSnapshot(item) } } : invoice;
}

/** Stores a code's new picture in the drafts that print it, so that deleting it brings no old one back. */
export const redrawDraftsWith = (codeId) =>
  inTurn(async () => {
    const printing = invoices.all().filter(({ codeItemId }) => codeItemId === codeId);
    for (const invoice of printing) invoices.put(await withCurrentCode(invoice));
    await invoices.flush();
  });

export const nextInvoiceNumber = () =>
  nextNumber(sellerProfile.get().nextInvoiceNo, invoices.all());

export const saveDraft = (id, fields) =>
  inTurn(async () => {
    refuseUnlessDraft(invoices.find(id));
    const editKey = editKeyOf(id);
    invoices.put(await withCurrentCode({ ...fields, id, number: '', status: 'draft' }));
    await invoices.flush();
    forgetEdit(editKey);
  });

/** Numbers a draft and freezes it. Issuing it again changes nothing. */
export const issueInvoice = (id) =>
  inTurn(async () => {
    if (invoices.find(id).status !== 'draft') return invoices.find(id);
    const draft = await withCurrentCode(invoices.find(id));
    const number = nextInvoiceNumber();
    const issued = invoices.put({
      ...draft,
      status: 'issued',
      number: formatInvoiceNumber(number),
      snapshot: { ...draft.snapshot, seller: sellerProfile.get(), totals: invoiceTotals(draft) },
    });
    try {
      await invoices.flush();
    } catch (error) {
      // A number that is not on disk would be given out again after a restart.
      invoices.put(draft);
      throw error;
    }
    sellerProfile.set({ nextInvoiceNo: number + 1 });
    return issued;
  });

export const setPaid = (id, isPaid) =>
  inTurn(async () => {
    if (invoices.find(id).status === 'draft') {
      throw new AppError('not-issued', 'Issue this invoice before marking it paid.');
    }
    invoices.update(id, { status: isPaid ? 'paid' : 'issued' });
    await invoices.flush();
  });

/** Returns the undo. Issued invoices are never deleted, so their numbers leave no gap. */
export function deleteDraft(id) {
  refuseUnlessDraft(invoices.find(id));
  forgetEdit(id);
  return invoices.remove(id);
}
