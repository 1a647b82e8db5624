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

export default function ScanImageScreen() {
  const { image, codes, isThorough } = useImageScan();
  const { pickAndScan, lookCloser } = useImageSearch();
  const { showScan } = useShowScan();
  const chooseLabel = image ? 'Choose another image' : 'Choose an image';

  async function findMore() {
    const found = await lookCloser();
    if (found?.length <= codes.length)
      showToast({ title: 'Nothing more was found', tone: 'muted' });
  }

  if (codes.length === 0) {
    return (
      <Page
        title="From image"
        modal
        footer={<Button title={chooseLabel} icon="image-outline" grow onPress={pickAndScan} />}
      >
        {image ? <BoxedImage image={image} codes={codes} /> : null}
        <EmptyState
          icon="search-outline"
          title={image ? 'No code found' : 'No image chosen'}
          hint="Use a sharp picture that shows the whole code, with a little space around it."
        >
          {image && !isThorough ? (
            <Button title="Look closer" icon="search" variant="plain" onPress={findMore} />
          ) : null}
        </EmptyState>
      </Page>
    );
  }

  return (
    <Page
      title="From image"
      modal
      actions={<IconButton icon="image-outline" label={chooseLabel} onPress={pickAndScan} />}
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
