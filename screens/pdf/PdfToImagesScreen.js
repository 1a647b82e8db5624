import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Page from '../../components/Page';
import Segmented from '../../components/Segmented';
import { useTask } from '../../hooks/useTask';
import { pdfToImages } from '../../services/pdf/pagePictures';
import { pagesIn, parseRanges } from '../../utils/pdf/parseRanges';
import { countOf } from '../../utils/words';
import OnePdfTool from './parts/OnePdfTool';
import PageBrowser from './parts/PageBrowser';
import PageImagesSheet from './parts/PageImagesSheet';
import RangeField from './parts/RangeField';
import SourceCard from './parts/SourceCard';

const FORMATS = [
  { value: 'png', label: 'PNG', caption: 'Sharpest text' },
  { value: 'jpeg', label: 'JPEG', caption: 'Best for photos' },
];

function ConvertForm({ title, source, onRemove }) {
  const run = useTask();
  const [typed, setTyped] = useState(source.pageCount > 1 ? `1-${source.pageCount}` : '1');
  const [format, setFormat] = useState('png');
  // Kept after the sheet is closed, so that a slip does not cost minutes of drawing.
  const [made, setMade] = useState();
  const [isShown, setShown] = useState(false);
  const { ranges, error } = parseRanges(typed, source.pageCount);
  const pages = ranges && pagesIn(ranges);
  const isMade = made?.typed === typed && made.format === format;

  async function convert() {
    if (!isMade) {
      const images = await run('Drawing pages', (task) => pdfToImages(source, pages, format, task));
      if (!images) return;
      setMade({ typed, format, images });
    }
    setShown(true);
  }

  const hint = pages ? `Makes ${countOf(pages.length, 'image')}.` : error;
  return (
    <Page
      title={title}
      footer={
        <Button
          grow
          title={isMade ? 'Show images' : 'Convert'}
          disabled={!pages}
          onPress={convert}
        />
      }
    >
      <SourceCard source={source} onRemove={onRemove} />
      <Card>
        <RangeField value={typed} error={error} hint={hint} onChangeText={setTyped} />
        <Segmented label="Format" options={FORMATS} value={format} onChange={setFormat} />
      </Card>
      <PageBrowser location={source.location} pageCount={source.pageCount} />
      {isShown ? <PageImagesSheet images={made.images} onClose={() => setShown(false)} /> : null}
    </Page>
  );
}

export default function PdfToImagesScreen() {
  const hint = 'Each page that you choose becomes a PNG or a JPEG.';
  return <OnePdfTool title="PDF to Images" icon="image-outline" hint={hint} Tool={ConvertForm} />;
}
