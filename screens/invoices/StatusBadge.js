import Badge from '../../components/Badge';
import { INVOICE_STATUSES } from '../../constants/invoices';
import { today } from '../../utils/calendarDates';

export default function StatusBadge({ invoice, withNumber }) {
  const { label, tone } = INVOICE_STATUSES[invoice.status];
  const isOverdue = invoice.status === 'issued' && invoice.dueDate < today();
  return (
    <>
      {withNumber && invoice.number ? <Badge label={invoice.number} tone="muted" /> : null}
      <Badge label={label} tone={tone} />
      {isOverdue ? <Badge label="Overdue" tone="danger" /> : null}
    </>
  );
}
