import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Page from '../../components/Page';
import { split } from '../../services/pdf/pdfEngine';
import { describeRange, parseRanges } from '../../utils/pdf/parseRanges';
import { resultName } from '../../utils/pdf/names';
import { countOf } from '../../utils/words';
import OnePdfTool from './parts/OnePdfTool';
import PageBrowser from './parts/PageBrowser';
import RangeField from './parts/RangeField';
import SourceCard from './parts/SourceCard';
import { useSaveResult } from './parts/useSaveResult';

function SplitForm({ title, source, onRemove }) {
  const [typed, setTyped] = useState('');
  const saveResult = useSaveResult(typed.trim() !== '');
  const { ranges, error } = parseRanges(typed, source.pageCount);

  const splitFile = () =>
    saveResult('Splitting', async (task) => {
      const parts = await split(source.location, ranges, task);
      const nameOf = (index) => resultName(source.name, describeRange(ranges[index]));
      return parts.map((part, index) => ({ ...part, name: nameOf(index) }));
    });

  const hint = ranges
    ? `Makes ${countOf(ranges.length, 'file')}: ${ranges.map(describeRange).join(', ')}.`
    : 'Each page or range between commas becomes a file.';
  return (
    <Page
      title={title}
      footer={<Button grow title="Split PDF" disabled={!ranges} onPress={splitFile} />}
    >
      <SourceCard source={source} onRemove={onRemove} />
      <Card>
        <RangeField value={typed} error={error} hint={hint} onChangeText={setTyped} />
      </Card>
      <PageBrowser location={source.location} pageCount={source.pageCount} />
    </Page>
  );
}

export default function SplitScreen() {
  const hint = 'Pages that you name become new files. The original stays as it is.';
  return <OnePdfTool title="Split" icon="cut-outline" hint={hint} toChange Tool={SplitForm} />;
}
