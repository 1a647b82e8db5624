import Badge from '../../components/Badge';
import { INVOICE_STATUSES } from '../../constants/invoices';
import { today } from '../../utils/calendarDates';

const OVERDUE = { label: 'Overdue', tone: 'danger' };

const marksOf = ({ status, dueDate }) =>
  status === 'issued' && dueDate < today()
    ? [INVOICE_STATUSES.issued, OVERDUE]
    : [INVOICE_STATUSES[status]];

export const statusWords = (invoice) =>
  marksOf(invoice)
    .map(({ label }) => label)
    .join(', ');

export default function StatusBadge({ invoice }) {
  return marksOf(invoice).map(({ label, tone }) => <Badge key={label} label={label} tone={tone} />);
}
