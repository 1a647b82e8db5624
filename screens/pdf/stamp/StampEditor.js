import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import Page from '../../../components/Page';
import { SPACE } from '../../../constants/layout';
import { useOpenExport } from '../../../hooks/useOpenExport';
import { addImage } from '../../../services/pdf/pdfEngine';
import { FIRST_PLACEMENT, stampRegion, stampedPicture } from '../../../utils/pdf/placement';
import { resultName } from '../../../utils/pdf/names';
import Pager from '../parts/Pager';
import PageStage from '../parts/PageStage';
import { usePagePreview } from '../parts/usePagePreview';
import { useSaveResult } from '../parts/useSaveResult';
import StampOverlay from './StampOverlay';
import StampTools from './StampTools';

/**
 * Places `scene` on a page of a PDF `source`, or on a source that is a `picture`. `chooser` holds the
 * props of the button that picks the scene, and `change` ends the new file's name.
 */
export default function StampEditor({ title, source, scene, chooser, change, onRemove, children }) {
  const openExport = useOpenExport();
  const [page, setPage] = useState(1);
  const [placement, setPlacement] = useState(FIRST_PLACEMENT);
  const [exported, setExported] = useState(FIRST_PLACEMENT);
  const saveResult = useSaveResult(placement !== exported);
  const pagePreview = usePagePreview(source.location, page);
  const preview = source.picture ? source : pagePreview;
  const region = scene && preview.picture && stampRegion(placement, preview.picture, scene);
  const name = resultName(source.name, change);

  const stamp = async (task) => [
    { name, ...(await addImage(source.location, page, region, scene, task)) },
  ];

  function exportPicture() {
    setExported(placement);
    const stamped = stampedPicture(source.picture, region, scene);
    openExport({ name, sceneAt: async () => stamped });
  }

  const finish = source.picture
    ? { title: 'Export', onPress: exportPicture }
    : { title: 'Save PDF', onPress: () => saveResult('Saving', stamp, page) };
  return (
    <Page
      title={title}
      scroll={false}
      actions={
        <IconButton icon="folder-open-outline" label="Choose another file" onPress={onRemove} />
      }
      footer={
        <>
          <Button grow variant={scene ? 'tinted' : 'primary'} {...chooser} />
          {scene ? <Button grow disabled={!region} {...finish} /> : null}
        </>
      }
    >
      <View style={styles.editor}>
        <AppText variant="caption" tone="muted" centered numberOfLines={2}>
          {scene ? 'Drag it into place. Drag its corner to resize it.' : source.name}
        </AppText>
        <PageStage
          preview={preview}
          overlay={(size) =>
            region ? (
              <StampOverlay size={size} scene={scene} region={region} onChange={setPlacement} />
            ) : null
          }
        />
        <Inline style={source.pageCount > 1 ? styles.apart : styles.centered}>
          <Pager page={page} pageCount={source.pageCount} onChange={setPage} />
          <StampTools region={region} page={preview.picture} onChange={setPlacement} />
        </Inline>
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  apart: { justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
});
