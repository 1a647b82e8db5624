import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { pointIn } from '../../utils/text/boxes';
import { sum } from '../../utils/text/statistics';
import BoxedPicture from './BoxedPicture';

const LABEL_HEIGHT = 32;

/** The pages' pictures, one under another. It scrolls to the `active` line of the draft. */
export default function PictureStrip({ pages, maxHeight, active, doubts, onPickLine }) {
  const { colors } = useTheme();
  const list = useRef(null);
  const [width, setWidth] = useState(0);
  const doubtfulWords = useMemo(() => new Set(doubts.map((mark) => mark.word)), [doubts]);
  const labelHeight = pages.length > 1 ? LABEL_HEIGHT : 0;

  const heights = pages.map((page) =>
    page.imageUri ? labelHeight + (page.height * width) / page.width : 0,
  );
  const offsetOf = (index) => sum(heights.slice(0, index));
  const height = Math.min(maxHeight, sum(heights));

  const shown = active ?? { line: pages[0].blocks?.[0]?.lines[0], pageIndex: 0 };
  const shownPage = pages[shown.pageIndex];
  const lineY =
    shown.line && shownPage.imageUri
      ? offsetOf(shown.pageIndex) +
        labelHeight +
        (pointIn(shown.line.box, 0.5, 0.5)[1] * width) / shownPage.width
      : undefined;

  useEffect(() => {
    if (lineY !== undefined)
      list.current?.scrollToOffset({ offset: Math.max(0, lineY - height / 2) });
  }, [lineY, height]);

  const renderPage = ({ item: page, index }) =>
    page.imageUri ? (
      <View>
        {labelHeight ? (
          <View style={styles.label}>
            <Badge label={`Page ${page.pageNumber ?? index + 1}`} tone="muted" />
          </View>
        ) : null}
        <BoxedPicture
          page={page}
          width={width}
          activeLine={active?.pageIndex === index ? active.line : undefined}
          doubtfulWords={doubtfulWords}
          onPickLine={onPickLine}
        />
      </View>
    ) : null;

  return (
    <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 ? (
          <FlatList
            ref={list}
            data={pages}
            renderItem={renderPage}
            getItemLayout={(_, index) => ({
              index,
              length: heights[index],
              offset: offsetOf(index),
            })}
            initialNumToRender={2}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    overflow: 'hidden',
  },
  label: {
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.sm,
  },
});
