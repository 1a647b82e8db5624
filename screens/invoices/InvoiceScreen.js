import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newId } from '../../services/random';
import { invoices } from '../../stores/invoices';
import InvoiceEditor from './InvoiceEditor';
import IssuedInvoice from './IssuedInvoice';

export default function InvoiceScreen() {
  const [idIfNew] = useState(() => newId());
  const { id = idIfNew } = useLocalSearchParams();
  const invoice = invoices.useOne(id);
  if (invoice && invoice.status !== 'draft') return <IssuedInvoice invoice={invoice} />;
  return <InvoiceEditor key={id} id={id} draft={invoice} />;
}
