import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { shortName } from '../../../utils/pdf/names';
import { countOf } from '../../../utils/words';

/** The file that a tool works on. */
export default function SourceCard({ source, onRemove }) {
  return (
    <Section>
      <Row
        leading={<IconTile icon="document-text-outline" tone="danger" />}
        title={shortName(source.name)}
        description={countOf(source.pageCount, 'page')}
        trailing={
          <IconButton icon="close" tone="muted" label="Choose another file" onPress={onRemove} />
        }
      />
    </Section>
  );
}
