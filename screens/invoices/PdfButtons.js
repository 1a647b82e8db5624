import Button from '../../components/Button';
import { useTask } from '../../hooks/useTask';
import { tempFile } from '../../services/files/media';
import { invoicePdf } from '../../services/invoices/invoicePdf';
import { saveToFiles, shareFile } from '../../stores/deliver';
import { withCurrentCode } from '../../stores/invoiceActions';
import { sellerProfile } from '../../stores/sellerProfile';
import { safeFileName } from '../../utils/export/fileNames';
import { invoiceTitle } from '../../utils/invoices/numbering';

export default function PdfButtons({ invoice }) {
  const run = useTask();

  async function withPdf(deliver) {
    const file = await run('Making the PDF', async (task) => {
      const bytes = await invoicePdf(await withCurrentCode(invoice), sellerProfile.get(), task);
      return tempFile(safeFileName(`${invoiceTitle(invoice)} ${invoice.buyer.name}`, 'pdf'), bytes);
    });
    if (file) await deliver(file);
  }

  return (
    <>
      <Button
        grow
        variant="tinted"
        icon="download-outline"
        title="Save PDF"
        onPress={() => withPdf((file) => saveToFiles([file]))}
      />
      <Button grow icon="share-outline" title="Share PDF" onPress={() => withPdf(shareFile)} />
    </>
  );
}
