import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { hapticSuccess } from '../../stores/haptics';
import {
  deleteDraft,
  issueInvoice,
  nextInvoiceNumber,
  saveDraft,
} from '../../stores/invoiceActions';
import { invoices } from '../../stores/invoices';
import { confirm, showToast, showUndoToast } from '../../stores/overlays';
import { sellerProfile } from '../../stores/sellerProfile';
import { today } from '../../utils/calendarDates';
import { blankForm, formOf, invoiceFormSchema } from '../../utils/invoices/invoiceForm';
import { formatInvoiceNumber, issueWarning } from '../../utils/invoices/numbering';

const firstMessageIn = (errors) =>
  errors.message ?? firstMessageIn(Object.values(errors).find(Boolean));

/** The editor's form, and what its buttons do. `whenValid(act)` runs `act` on the fields as read. */
export function useInvoiceForm(id, draft) {
  const goBack = useGoBack();
  const form = useForm({
    resolver: zodResolver(invoiceFormSchema),
    mode: 'onTouched',
    defaultValues: draft ? formOf(draft) : blankForm(today(), invoices.all()[0]),
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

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

  return { form, whenValid, save, issue, discard };
}
