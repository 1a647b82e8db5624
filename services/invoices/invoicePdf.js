import { INVOICE_PAGE } from '../../constants/invoices';
import { invoiceTitle } from '../../utils/invoices/numbering';
import { checkpoint, stepOf } from '../../utils/tasks';
import { drawSceneOnPage, newPdf } from '../export/sceneToPdf';
import { invoicePages } from './invoicePages';
import { artworkScene, fontRuns } from './pageScene';

/** The invoice as PDF bytes, with selectable text in embedded fonts. */
export async function invoicePdf(invoice, currentSeller, task) {
  const { drawRun } = await import('../pdf/embedFont');
  const { savePdf } = await import('../pdf/writing/savePdf');
  const { width, height } = INVOICE_PAGE;
  const pages = await invoicePages(invoice, currentSeller, stepOf(task, 0, 2));
  const doc = await newPdf();
  doc.setTitle(invoiceTitle(invoice));
  for (const [index, page] of pages.entries()) {
    await checkpoint(
      stepOf(task, 1, 2),
      index / pages.length,
      `Page ${index + 1} of ${pages.length}`,
    );
    const sheet = doc.addPage([width, height]);
    await drawSceneOnPage(doc, sheet, await artworkScene(page), [1, 0, 0, -1, 0, height]);
    for (const { run, y, ...look } of fontRuns(page))
      drawRun(sheet, run, { ...look, y: height - y });
  }
  return savePdf(doc, task);
}
