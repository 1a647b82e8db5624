import { useRouter } from 'expo-router';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import { sellerProfile } from '../../stores/sellerProfile';
import DatesCard from './DatesCard';
import InvoicePages from './InvoicePages';
import LinesCard from './LinesCard';
import LookCard from './LookCard';
import PartyFields from './PartyFields';
import PdfButtons from './PdfButtons';
import TotalsCard from './TotalsCard';
import { useInvoiceForm } from './useInvoiceForm';

export default function InvoiceEditor({ id, draft }) {
  const router = useRouter();
  const seller = sellerProfile.useValue();
  const { form, whenValid, save, issue, discard, isRestored, dropRestored } = useInvoiceForm(
    id,
    draft,
  );
  const [previewed, setPreviewed] = useState(null);
  const preview = whenValid((fields) => setPreviewed({ ...fields, number: '', status: 'draft' }));

  return (
    <Page
      title={draft ? 'Draft invoice' : 'New invoice'}
      actions={
        draft ? (
          <IconButton icon="trash-outline" tone="danger" label="Delete draft" onPress={discard} />
        ) : null
      }
      footer={
        <>
          <Button grow variant="neutral" title="Save" onPress={save} />
          <Button grow variant="neutral" title="Preview" onPress={preview} />
          <Button grow title="Issue" onPress={issue} />
        </>
      }
    >
      {isRestored ? (
        <Notice title="Back where you left off" message="The app closed before this was saved.">
          <Button compact variant="neutral" title="Discard these changes" onPress={dropRestored} />
        </Notice>
      ) : null}
      <Section>
        <Row
          icon="business-outline"
          title={seller.name || 'Add your details'}
          description={seller.name ? 'Seller' : 'Your name, address and logo'}
          onPress={() => router.push('/seller')}
        />
      </Section>
      <Card title="Bill to" icon="person-outline">
        <PartyFields control={form.control} prefix="buyer." nameLabel="Buyer name" />
      </Card>
      <LinesCard form={form} />
      <TotalsCard form={form} />
      <DatesCard form={form} />
      <LookCard form={form} />
      <Card>
        <FormField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="How to pay, or a word of thanks"
          multiline
        />
      </Card>
      <Sheet
        tall
        scroll={false}
        visible={previewed !== null}
        title="Preview"
        subtitle="A draft has no number yet"
        onClose={() => setPreviewed(null)}
        footer={<PdfButtons invoice={previewed} />}
      >
        <InvoicePages invoice={previewed} />
      </Sheet>
    </Page>
  );
}
