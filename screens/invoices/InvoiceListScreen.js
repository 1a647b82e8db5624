import { useRouter } from 'expo-router';
import { useState } from 'react';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import SwipeList from '../../components/SwipeList';
import { INVOICE_STATUSES } from '../../constants/invoices';
import { deleteDraft } from '../../stores/invoiceActions';
import { invoices } from '../../stores/invoices';
import { showUndoToast } from '../../stores/overlays';
import InvoiceCard, { nameOf } from './InvoiceCard';

const renderInvoice = (invoice) => <InvoiceCard invoice={invoice} />;

export default function InvoiceListScreen() {
  const router = useRouter();
  const all = invoices.useAll();
  const [status, setStatus] = useState(null);
  const withStatus = (wanted) => all.filter((invoice) => !wanted || invoice.status === wanted);
  const filters = [[null, { label: 'All' }], ...Object.entries(INVOICE_STATUSES)].map(
    ([value, { label }]) => ({ value, label, count: withStatus(value).length }),
  );
  function add() {
    setStatus(null);
    router.push('/invoice');
  }
  const create = { title: 'New invoice', icon: 'add', onPress: add };

  return (
    <Page
      title="Invoices"
      scroll={false}
      actions={
        <IconButton
          icon="business-outline"
          tone="accent"
          label="Seller profile"
          onPress={() => router.push('/seller')}
        />
      }
      footer={all.length > 0 ? <Button grow {...create} /> : null}
    >
      <SwipeList
        data={withStatus(status)}
        renderItem={renderInvoice}
        labelOf={nameOf}
        canDelete={(invoice) => invoice.status === 'draft'}
        onDelete={({ id }) => showUndoToast('Draft deleted', deleteDraft(id))}
        header={
          all.length > 0 ? (
            <ChipGroup scroll options={filters} value={status} onChange={setStatus} />
          ) : null
        }
        empty={
          all.length > 0 ? (
            <EmptyState
              icon="receipt-outline"
              title={`No ${status} invoices`}
              hint="Choose All to see the others."
            />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No invoices yet"
              hint="Bill a customer with a PDF."
              action={create}
            />
          )
        }
      />
    </Page>
  );
}
