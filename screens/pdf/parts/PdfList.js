import { useRouter } from 'expo-router';
import SwipeList from '../../../components/SwipeList';
import { deleteRecord } from '../../../stores/namedRecords';
import { pdfDocs } from '../../../stores/pdfDocs';
import PdfCard from './PdfCard';

/** Saved PDFs: a tap opens one, and a swipe deletes it. */
export default function PdfList({ docs, ...props }) {
  const router = useRouter();
  const open = (doc) => router.push({ pathname: '/pdf/result', params: { ids: doc.id } });
  return (
    <SwipeList
      data={docs}
      labelOf={(doc) => doc.name}
      renderItem={(doc) => <PdfCard doc={doc} canShare onPress={() => open(doc)} />}
      onDelete={(doc) => deleteRecord(pdfDocs, doc)}
      {...props}
    />
  );
}
