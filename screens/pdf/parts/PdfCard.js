import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import ListCard from '../../../components/ListCard';
import { shareFile } from '../../../stores/deliver';
import { shortName } from '../../../utils/pdf/names';
import { docCaption, docFile } from '../../../utils/pdf/savedPdf';

/** A saved PDF in a list. */
export default function PdfCard({ doc, canShare, onPress }) {
  const share = (
    <IconButton
      icon="share-outline"
      tone="accent"
      label={`Share ${doc.name}`}
      onPress={() => shareFile(docFile(doc))}
    />
  );
  return (
    <ListCard
      leading={<IconTile icon="document-text-outline" tone="danger" size={44} />}
      title={shortName(doc.name)}
      label={doc.name}
      titleLines={2}
      caption={docCaption(doc)}
      trailing={canShare ? share : null}
      onPress={onPress}
    />
  );
}
