import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import ReorderList from '../../components/ReorderList';
import Segmented from '../../components/Segmented';
import { PAPERS } from '../../constants/export';
import { MAX_PAGE_IMAGE_SIDE } from '../../constants/pdf';
import { usePickImages } from '../../hooks/usePickImages';
import { imagesToPdf } from '../../services/pdf/imagesToPdf';
import { pdfDocs } from '../../stores/pdfDocs';
import { unusedName } from '../../utils/unusedName';
import OrderedItem from './parts/OrderedItem';
import Thumbnail from './parts/Thumbnail';
import { useSaveResult } from './parts/useSaveResult';

const TITLE = 'Images to PDF';

const PAGE_SIZES = Object.entries(PAPERS).map(([value, { label }]) => ({ value, label }));

const labelOf = (_image, index) => `Page ${index + 1}`;

export default function ImagesToPdfScreen() {
  const [images, setImages] = useState([]);
  const [pageSize, setPageSize] = useState('a4');
  const pickImages = usePickImages();
  const saveResult = useSaveResult(images.length > 0);

  async function addImages() {
    const picked = await pickImages({ multiple: true, maxSide: MAX_PAGE_IMAGE_SIDE });
    setImages((before) => [...before, ...picked.map((image) => ({ ...image, id: image.uri }))]);
  }

  const create = () =>
    saveResult('Making the PDF', async (task) => {
      const bytes = await imagesToPdf(images, { pageSize }, task);
      const name = unusedName(
        'Images',
        pdfDocs.all().map((doc) => doc.name),
      );
      return [{ name, bytes, pageCount: images.length }];
    });

  if (images.length === 0) {
    return (
      <Page title={TITLE}>
        <EmptyState
          icon="images-outline"
          title="No images chosen"
          hint="Each picture becomes a page, in the order you choose."
          action={{ title: 'Choose images', icon: 'images-outline', onPress: addImages }}
        />
      </Page>
    );
  }

  return (
    <Page title={TITLE} scroll={false} footer={<Button grow title="Create PDF" onPress={create} />}>
      <ReorderList
        data={images}
        onChange={setImages}
        labelOf={labelOf}
        header={
          <Segmented
            label="Page size"
            options={PAGE_SIZES}
            value={pageSize}
            onChange={setPageSize}
          />
        }
        renderItem={(image, index) => (
          <OrderedItem
            leading={<Thumbnail location={image.uri} />}
            title={labelOf(image, index)}
            caption={`${image.width} × ${image.height}`}
            onRemove={() => setImages((before) => before.filter(({ id }) => id !== image.id))}
          />
        )}
        footer={<Button variant="dashed" icon="add" title="Add images" onPress={addImages} />}
      />
    </Page>
  );
}
