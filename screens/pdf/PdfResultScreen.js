import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { saveToFiles } from '../../stores/deliver';
import { pdfDocs } from '../../stores/pdfDocs';
import { docFile } from '../../utils/pdf/savedPdf';
import { countOf } from '../../utils/words';
import LossNotice from './parts/LossNotice';
import PdfDetail from './parts/PdfDetail';
import PdfList from './parts/PdfList';

/**
 * The saved PDFs whose `ids` are given: one in detail, or several as a list. The tool that made them
 * can add their `losses`, and the `page` that it changed.
 */
export default function PdfResultScreen() {
  const { ids = '', losses, page = 1 } = useLocalSearchParams();
  const wanted = useMemo(() => new Set(String(ids).split(',')), [ids]);
  const docs = pdfDocs.useAll().filter((doc) => wanted.has(doc.id));

  if (docs.length === 0) {
    return (
      <Page title="Saved PDF">
        <EmptyState icon="documents-outline" title="Nothing here" hint="This PDF was deleted." />
      </Page>
    );
  }
  const notice = losses ? <LossNotice losses={losses.split(',')} /> : null;
  if (wanted.size === 1)
    return <PdfDetail doc={docs[0]} notice={notice} firstPage={Number(page)} />;

  const saveAll = () => saveToFiles(docs.map(docFile));
  return (
    <Page
      title={countOf(docs.length, 'saved PDF')}
      scroll={false}
      footer={<Button grow icon="download-outline" title="Save all to files" onPress={saveAll} />}
    >
      <PdfList docs={docs} header={notice} />
    </Page>
  );
}
