import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Page from '../../components/Page';
import Segmented from '../../components/Segmented';
import { SPACE } from '../../constants/layout';
import { useOpenTextResult } from '../../hooks/useOpenTextResult';
import { useTask } from '../../hooks/useTask';
import { extractText } from '../../services/pdf/readPages';
import { pagesIn, parseRanges } from '../../utils/pdf/parseRanges';
import LongTextNotice from './parts/LongTextNotice';
import OnePdfTool from './parts/OnePdfTool';
import PageBrowser from './parts/PageBrowser';
import Pager from './parts/Pager';
import PageStage from './parts/PageStage';
import RangeField from './parts/RangeField';
import RegionOverlay from './parts/RegionOverlay';
import SourceCard from './parts/SourceCard';
import { usePagePreview } from './parts/usePagePreview';

const SCOPES = [
  { value: 'file', label: 'Whole file' },
  { value: 'pages', label: 'Page range' },
  { value: 'region', label: 'Region' },
];

function ExtractForm({ title, source, onRemove }) {
  const run = useTask();
  const openTextResult = useOpenTextResult();
  const [scope, setScope] = useState('file');
  const [typed, setTyped] = useState('');
  const [page, setPage] = useState(1);
  const [region, setRegion] = useState();
  const [longText, setLongText] = useState();
  const isDrawing = scope === 'region';
  const preview = usePagePreview(isDrawing ? source.location : undefined, page);
  const { ranges: typedRanges, error } = parseRanges(typed, source.pageCount);
  const ranges = {
    file: [{ first: 1, last: source.pageCount }],
    pages: typedRanges,
    region: region && [{ first: page, last: page }],
  }[scope];
  const request = JSON.stringify(ranges);

  async function extract() {
    const within = isDrawing ? region : undefined;
    const read = (task) => extractText(source, pagesIn(ranges), within, task);
    const { pages, file } = (await run('Reading', read)) ?? {};
    if (pages) openTextResult({ pages, sourceDocId: source.docId });
    if (file) setLongText({ file, request });
  }

  const scopes = <Segmented options={SCOPES} value={scope} onChange={setScope} />;
  const footer = <Button grow title="Extract" disabled={!ranges} onPress={extract} />;

  if (isDrawing) {
    return (
      <Page title={title} scroll={false} footer={footer}>
        <View style={styles.drawing}>
          {scopes}
          <AppText variant="caption" tone="muted" centered>
            Drag a box around the text that you want.
          </AppText>
          <PageStage
            preview={preview}
            overlay={(size) => <RegionOverlay size={size} region={region} onChange={setRegion} />}
          />
          <Pager page={page} pageCount={source.pageCount} onChange={setPage} />
        </View>
      </Page>
    );
  }

  return (
    <Page title={title} footer={footer}>
      {scopes}
      {longText && longText.request === request ? <LongTextNotice file={longText.file} /> : null}
      <SourceCard source={source} onRemove={onRemove} />
      {scope === 'pages' ? (
        <Card>
          <RangeField value={typed} error={error} onChangeText={setTyped} />
        </Card>
      ) : null}
      <AppText variant="caption" tone="muted">
        Filled form fields are included. Scanned pages are recognised on this device, which takes
        longer and reads Latin script only.
      </AppText>
      {scope === 'pages' ? (
        <PageBrowser location={source.location} pageCount={source.pageCount} />
      ) : null}
    </Page>
  );
}

export default function ExtractTextScreen() {
  const hint = 'Take the text of a whole file, some pages or a region that you draw.';
  return <OnePdfTool title="Extract Text" icon="reader-outline" hint={hint} Tool={ExtractForm} />;
}

const styles = StyleSheet.create({
  drawing: { flex: 1, gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.sm },
});
