import { useRouter } from 'expo-router';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import { INVOICE_STATUSES } from '../../constants/invoices';
import { formatDate } from '../../utils/calendarDates';
import { formatMoney } from '../../utils/invoices/amounts';
import { invoiceTitle } from '../../utils/invoices/numbering';
import { totalsOf } from '../../utils/invoices/totals';
import StatusBadge, { statusWords } from './StatusBadge';

export const nameOf = (invoice) => invoice.buyer.name || invoiceTitle(invoice);

export default function InvoiceCard({ invoice }) {
  const router = useRouter();
  const { id, number, status, currency, dueDate } = invoice;
  const caption = `${formatMoney(totalsOf(invoice).total, currency)} · Due ${formatDate(dueDate)}`;
  return (
    <ListCard
      leading={<IconTile {...INVOICE_STATUSES[status]} />}
      title={nameOf(invoice)}
      badges={
        <>
          {number ? <Badge label={number} tone="muted" /> : null}
          <StatusBadge invoice={invoice} />
        </>
      }
      caption={caption}
      accessibilityHint={`${invoiceTitle(invoice)}, ${statusWords(invoice)}. ${caption}`}
      onPress={() => router.push({ pathname: '/invoice', params: { id } })}
    />
  );
}
