import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useGoBack } from '../../hooks/useGoBack';
import { confirmDiscard, useLeaveGuard } from '../../hooks/useLeaveGuard';
import { hapticSuccess } from '../../stores/haptics';
import {
  deleteDraft,
  issueInvoice,
  nextInvoiceNumber,
  saveDraft,
} from '../../stores/invoiceActions';
import { editKeyOf, forgetEdit, unsavedForm } from '../../stores/invoiceEdits';
import { invoices } from '../../stores/invoices';
import { confirm, showToast, showUndoToast } from '../../stores/overlays';
import { sellerProfile } from '../../stores/sellerProfile';
import { today } from '../../utils/calendarDates';
import { blankForm, formOf, invoiceFormSchema } from '../../utils/invoices/invoiceForm';
import { formatInvoiceNumber, issueWarning } from '../../utils/invoices/numbering';
import { useUnsavedForm } from './useUnsavedForm';

const firstMessageIn = (errors) =>
  errors.message ?? firstMessageIn(Object.values(errors).find(Boolean));

/** The editor's form, and what its buttons do. `whenValid(act)` runs `act` on the fields as read. */
export function useInvoiceForm(id, draft) {
  const goBack = useGoBack();
  const savedForm = () => (draft ? formOf(draft) : blankForm(today(), invoices.all()[0]));
  const [restored, setRestored] = useState(() => unsavedForm(id));
  const form = useForm({
    resolver: zodResolver(invoiceFormSchema),
    mode: 'onTouched',
    defaultValues: restored ?? savedForm(),
  });
  const hasChanges = form.formState.isDirty || Boolean(restored);
  const allowLeaving = useLeaveGuard(hasChanges, { onDiscard: () => forgetEdit(editKeyOf(id)) });
  useUnsavedForm(id, form, hasChanges);

  async function dropRestored() {
    if (!(await confirmDiscard())) return;
    setRestored(undefined);
    form.reset(savedForm());
  }

  const whenValid = (act) =>
    form.handleSubmit(act, (errors) =>
      showToast({
        title: 'Check the fields marked in red',
        detail: firstMessageIn(errors),
        tone: 'danger',
        atTop: true,
      }),
    );

  function leave() {
    allowLeaving();
    goBack();
  }

  const save = whenValid(async (fields) => {
    await saveDraft(id, fields);
    showToast({ title: 'Draft saved', detail: 'It is in More › Invoices' });
    leave();
  });

  const issue = whenValid(async (fields) => {
    const isSure = await confirm({
      icon: 'receipt-outline',
      title: `Issue as ${formatInvoiceNumber(nextInvoiceNumber())}?`,
      message: issueWarning(fields, sellerProfile.get()),
      confirmLabel: 'Issue invoice',
    });
    if (!isSure) return;
    await saveDraft(id, fields);
    await issueInvoice(id);
    hapticSuccess();
  });

  function discard() {
    showUndoToast('Draft deleted', deleteDraft(id));
    leave();
  }

  return { form, whenValid, save, issue, discard, isRestored: Boolean(restored), dropRestored };
}
