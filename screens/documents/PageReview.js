import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Page from '../../components/Page';
import ReorderList from '../../components/ReorderList';
import Tappable from '../../components/Tappable';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { hideToast, showUndoToast } from '../../stores/overlays';
import { editPage, removePages, setPages, setScanStatus } from '../../stores/scanActions';
import { turnClockwise } from '../../utils/documents/corners';
import { countOf } from '../../utils/words';
import FilterChoice from './FilterChoice';
import PagePicture from './PagePicture';
import ScanExportSheet from './ScanExportSheet';

export default function PageReview({ scan, onImport }) {
  const router = useRouter();
  const { colors } = useTheme();
  const [isExporting, setExporting] = useState(false);
  const { id, pages } = scan;
  const hasPages = pages.length > 0;
  const filters = new Set(pages.map((page) => page.filter));
  const remove = (title, doomed) =>
    showUndoToast(
      title,
      removePages(
        id,
        doomed.map((page) => page.id),
      ),
    );

  // A toast about this list would cover the controls of what opens next.
  function adjust(page) {
    hideToast();
    router.push({ pathname: '/scan-page', params: { scan: id, page: page.id } });
  }

  function openExport() {
    hideToast();
    setExporting(true);
  }

  const renderPage = (page, index) => (
    <>
      <Tappable label={`Adjust page ${index + 1}`} onPress={() => adjust(page)} style={styles.page}>
        <PagePicture page={page} style={[styles.thumbnail, { backgroundColor: colors.field }]} />
        <View style={styles.words}>
          <AppText variant="rowTitle">Page {index + 1}</AppText>
          <AppText variant="caption" tone="accent">
            Adjust
          </AppText>
        </View>
      </Tappable>
      <View>
        <IconButton
          icon="refresh"
          size={20}
          tone="muted"
          repeatable
          label={`Rotate page ${index + 1}`}
          onPress={() => editPage(id, page.id, { corners: turnClockwise(page.corners) })}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          tone="muted"
          label={`Delete page ${index + 1}`}
          onPress={() => remove('Page deleted', [page])}
        />
      </View>
    </>
  );

  return (
    <Page
      title={hasPages ? countOf(pages.length, 'page') : 'Scan document'}
      scroll={false}
      actions={
        hasPages ? (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label="Delete all pages"
            onPress={() => remove('Scan deleted', pages)}
          />
        ) : null
      }
      footer={
        hasPages ? <Button grow icon="share-outline" title="Export" onPress={openExport} /> : null
      }
    >
      <ReorderList
        data={pages}
        onChange={(reordered) => setPages(id, reordered)}
        renderItem={renderPage}
        labelOf={(_page, index) => `page ${index + 1}`}
        header={
          hasPages ? (
            <FilterChoice
              label="Filter for all pages"
              value={filters.size === 1 ? pages[0].filter : null}
              onChange={(filter) =>
                setPages(
                  id,
                  pages.map((page) => ({ ...page, filter })),
                )
              }
            />
          ) : null
        }
        empty={
          <EmptyState
            icon="document-outline"
            title="No pages"
            hint="Add one from the camera or your photos."
          />
        }
        footer={
          <Inline>
            <Button
              grow
              variant="dashed"
              icon="camera-outline"
              title="Camera"
              label="Add from camera"
              onPress={() => setScanStatus(id, 'capturing')}
            />
            <Button
              grow
              variant="dashed"
              icon="images-outline"
              title="Photos"
              label="Add from photos"
              onPress={onImport}
            />
          </Inline>
        }
      />
      <ScanExportSheet scan={scan} visible={isExporting} onClose={() => setExporting(false)} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  thumbnail: { width: 76, height: 96, borderRadius: RADIUS.chip },
  words: { flex: 1 },
});
