import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import { SPACE } from '../../constants/layout';
import { tempFile } from '../../services/files/media';
import {
  canSaveToPhotos,
  copyImage,
  saveToFiles,
  saveToPhotos,
  shareFile,
} from '../../stores/deliver';
import { EXPORT_FORMATS } from '../../utils/export/exportFormats';
import { safeFileName } from '../../utils/export/fileNames';

/** Share and save. Any picture can also go to Photos, and a PNG to the clipboard. */
export default function ExportActions({ format, name, disabled, exportTo }) {
  const { extension, isPixels } = EXPORT_FORMATS[format];
  const fileName = safeFileName(name, extension);
  const sendFile = (send) => () => exportTo(async (bytes) => send(await tempFile(fileName, bytes)));
  const hasPhotos = isPixels && canSaveToPhotos;
  const hasCopy = format === 'png';
  const isAlone = !hasPhotos && !hasCopy;
  const minor = (label, shortLabel) => ({
    label,
    title: hasPhotos && hasCopy ? shortLabel : label,
    variant: 'tinted',
    compact: !isAlone,
    grow: true,
    disabled,
  });

  const save = (
    <Button
      {...minor('Save to files', 'Files')}
      icon="folder-outline"
      onPress={sendFile((file) => saveToFiles([file]))}
    />
  );
  const share = (
    <Button
      title="Share"
      icon="share-outline"
      grow={isAlone}
      disabled={disabled}
      onPress={sendFile(shareFile)}
    />
  );
  if (isAlone) {
    return (
      <>
        {save}
        {share}
      </>
    );
  }
  return (
    <View style={styles.actions}>
      <Inline>
        {save}
        {hasPhotos ? (
          <Button
            {...minor('Save to Photos', 'Photos')}
            icon="images-outline"
            onPress={sendFile((file) => saveToPhotos([file]))}
          />
        ) : null}
        {hasCopy ? (
          <Button
            {...minor('Copy image', 'Copy')}
            icon="copy-outline"
            onPress={() => exportTo(copyImage)}
          />
        ) : null}
      </Inline>
      {share}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1, gap: SPACE.sm } });
