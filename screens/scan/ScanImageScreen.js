import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import { useImageScan } from '../../stores/imageScan';
import { showToast } from '../../stores/overlays';
import { countOf } from '../../utils/words';
import BoxedImage from './BoxedImage';
import CodeNumber from './CodeNumber';
import ScanListActions from './ScanListActions';
import ScanRow from './ScanRow';
import { useImageSearch } from './useImageSearch';
import { useShowScan } from './useShowScan';

const HINT = 'Use a sharp picture that shows the whole code, with a little space around it.';
const CLOSER_HINT = 'A closer look takes longer, and finds smaller and fainter codes.';

export default function ScanImageScreen() {
  const { image, codes, isThorough } = useImageScan();
  const { pickAndScan, lookCloser } = useImageSearch();
  const { showScan } = useShowScan();

  async function findMore() {
    const found = await lookCloser();
    if (found?.length <= codes.length)
      showToast({ title: 'Nothing more was found', tone: 'muted' });
  }

  if (codes.length === 0) {
    const canLookCloser = image && !isThorough;
    const footer = (
      <>
        {canLookCloser ? (
          <Button title="Look closer" variant="tinted" grow onPress={findMore} />
        ) : null}
        <Button title={image ? 'Change image' : 'Choose an image'} grow onPress={pickAndScan} />
      </>
    );
    return (
      <Page title="From image" modal footer={footer}>
        {image ? <BoxedImage image={image} codes={codes} /> : null}
        <EmptyState
          icon="search-outline"
          title={image ? 'No code found' : 'No image chosen'}
          hint={canLookCloser ? CLOSER_HINT : HINT}
        />
      </Page>
    );
  }

  return (
    <Page
      title="From image"
      modal
      actions={<IconButton icon="image-outline" label="Change image" onPress={pickAndScan} />}
      footer={<ScanListActions found={codes} />}
    >
      <BoxedImage image={image} codes={codes} onPress={showScan} />
      <AppText variant="sheetTitle" role="heading">
        {`${countOf(codes.length, 'code')} found`}
      </AppText>
      {codes.map((code, index) => (
        <ScanRow
          key={index}
          code={code}
          leading={<CodeNumber index={index} />}
          onPress={() => showScan(code)}
        />
      ))}
      {isThorough ? null : (
        <Button title="Look for more codes" icon="search" variant="plain" onPress={findMore} />
      )}
    </Page>
  );
}
