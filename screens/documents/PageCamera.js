import Button from '../../components/Button';
import CameraAccess from '../../components/CameraAccess';
import Page from '../../components/Page';
import { setScanStatus } from '../../stores/scanActions';
import PageViewfinder from './PageViewfinder';

const REASON =
  'The camera photographs your pages, and nothing it sees leaves this device. Allow it in Settings, or use photos that you already have.';

export default function PageCamera({ scan, onPhoto, onImport }) {
  const review = () => setScanStatus(scan.id, 'reviewing');
  const fallback = (
    <Button variant="tinted" icon="images-outline" title="From photos" onPress={onImport} />
  );
  return (
    <Page title="Scan document" scroll={false} onBack={scan.pages.length > 0 ? review : undefined}>
      <CameraAccess reason={REASON} fallback={fallback}>
        <PageViewfinder
          pages={scan.pages}
          fallback={fallback}
          onPhoto={onPhoto}
          onImport={onImport}
          onReview={review}
        />
      </CameraAccess>
    </Page>
  );
}
