import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ListCard from '../../../components/ListCard';
import { canSaveToPhotos, saveToFiles, saveToPhotos, shareFile } from '../../../stores/deliver';
import { countOf } from '../../../utils/words';
import ListSheet from './ListSheet';
import Thumbnail from './Thumbnail';

/** Pages as picture files, to share one by one or to save all at once. */
export default function PageImagesSheet({ images, onClose }) {
  const renderImage = (image) => (
    <ListCard
      leading={<Thumbnail location={image.location} />}
      title={`Page ${image.page}`}
      label={`Share page ${image.page}`}
      caption={`${image.width} × ${image.height} px`}
      onPress={() => shareFile(image)}
      trailing={
        <IconButton
          icon="share-outline"
          tone="accent"
          label={`Share ${image.name}`}
          onPress={() => shareFile(image)}
        />
      }
    />
  );
  return (
    <ListSheet
      visible
      title={countOf(images.length, 'image')}
      subtitle="Save them all, or share one"
      data={images}
      keyOf={(image) => image.location}
      renderItem={renderImage}
      onClose={onClose}
      footer={
        <>
          {canSaveToPhotos ? (
            <Button
              grow
              variant="tinted"
              title="Save to Photos"
              onPress={() => saveToPhotos(images)}
            />
          ) : null}
          <Button grow title="Save to files" onPress={() => saveToFiles(images)} />
        </>
      }
    />
  );
}
