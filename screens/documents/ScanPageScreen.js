import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Page from '../../components/Page';
import Segmented from '../../components/Segmented';
import { PAGE_PREVIEW_SIDE } from '../../constants/documents';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { detectCorners } from '../../services/documents/pagePixels';
import { showToast } from '../../stores/overlays';
import { editPage, useScan } from '../../stores/scanActions';
import { orientLike, turnClockwise, wholePhoto } from '../../utils/documents/corners';
import CornerEditor from './CornerEditor';
import FilterChoice from './FilterChoice';
import PagePicture from './PagePicture';

const VIEWS = [
  { value: 'corners', label: 'Corners', icon: 'crop' },
  { value: 'filter', label: 'Filter', icon: 'contrast' },
];

/** Every change is kept as it is made, so leaving loses nothing. */
export default function ScanPageScreen() {
  const params = useLocalSearchParams();
  const { colors } = useTheme();
  const goBack = useGoBack();
  const { id, pages } = useScan(params.scan);
  const [view, setView] = useState('corners');
  const index = pages.findIndex((page) => page.id === params.page);
  if (index < 0) return <Redirect href="/scan-document" />;

  const page = pages[index];
  const edit = (changes) => editPage(id, page.id, changes);
  const cropTo = (corners) => edit({ corners: orientLike(corners, page.corners) });

  async function findEdges() {
    const corners = await detectCorners(page.imageUri);
    if (corners) cropTo(corners);
    else
      showToast({
        title: 'No edges found',
        detail: 'Drag the corners into place',
        tone: 'warning',
        icon: 'crop',
      });
  }

  function rotate() {
    edit({ corners: turnClockwise(page.corners) });
    setView('filter');
  }

  return (
    <Page
      title={`Page ${index + 1} of ${pages.length}`}
      scroll={false}
      actions={<IconButton icon="refresh" label="Rotate" repeatable onPress={rotate} />}
      footer={<Button grow title="Done" onPress={goBack} />}
    >
      {/* On iOS, dragging a corner to the right would otherwise swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View style={styles.content}>
        <Segmented options={VIEWS} value={view} onChange={setView} />
        <View style={[styles.stage, { backgroundColor: colors.field }]}>
          {view === 'corners' ? (
            <CornerEditor page={page} onChange={(corners) => edit({ corners })} />
          ) : (
            <PagePicture
              page={page}
              side={PAGE_PREVIEW_SIDE}
              label="The finished page"
              style={styles.finished}
            />
          )}
        </View>
        {view === 'corners' ? (
          <Inline>
            <Button
              grow
              compact
              variant="tinted"
              icon="scan"
              title="Find edges"
              onPress={findEdges}
            />
            <Button
              grow
              compact
              variant="tinted"
              icon="expand"
              title="Whole photo"
              onPress={() => cropTo(wholePhoto(page))}
            />
          </Inline>
        ) : (
          <FilterChoice value={page.filter} onChange={(filter) => edit({ filter })} />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: SPACE.lg, gap: SPACE.md },
  stage: { flex: 1, borderRadius: RADIUS.card },
  finished: { flex: 1, margin: SPACE.md },
});
