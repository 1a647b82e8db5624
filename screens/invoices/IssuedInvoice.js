import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Inline from '../../components/Inline';
import Page from '../../components/Page';
import { SPACE } from '../../constants/layout';
import { setPaid } from '../../stores/invoiceActions';
import { showToast } from '../../stores/overlays';
import { formatMoney } from '../../utils/invoices/amounts';
import { formatDate } from '../../utils/calendarDates';
import { invoiceTitle } from '../../utils/invoices/numbering';
import { totalsOf } from '../../utils/invoices/totals';
import InvoicePages from './InvoicePages';
import PdfButtons from './PdfButtons';
import StatusBadge from './StatusBadge';

export default function IssuedInvoice({ invoice }) {
  async function markPaid() {
    await setPaid(invoice.id, true);
    showToast({
      title: 'Marked as paid',
      action: { label: 'Undo', onPress: () => setPaid(invoice.id, false) },
    });
  }

  const summary = (
    <Card>
      <View style={styles.figures}>
        <Inline wrap>
          <AppText variant="heading" unbroken style={styles.total}>
            {formatMoney(totalsOf(invoice).total, invoice.currency)}
          </AppText>
          <Inline gap={SPACE.xs}>
            <StatusBadge invoice={invoice} />
          </Inline>
        </Inline>
        {invoice.buyer.name ? <AppText variant="value">{invoice.buyer.name}</AppText> : null}
        <AppText variant="value" tone="muted">
          Due {formatDate(invoice.dueDate)}
        </AppText>
      </View>
      {invoice.status === 'issued' ? (
        <Button
          variant="tinted"
          tone="success"
          icon="checkmark"
          title="Mark as paid"
          onPress={markPaid}
        />
      ) : null}
    </Card>
  );

  return (
    <Page title={invoiceTitle(invoice)} scroll={false} footer={<PdfButtons invoice={invoice} />}>
      <InvoicePages invoice={invoice} header={summary} />
    </Page>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACE.xs },
  total: { flexGrow: 1, flexShrink: 1 },
});
