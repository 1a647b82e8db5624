import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { pointIn } from '../../utils/text/boxes';
import BoxedPicture from './BoxedPicture';

const LABEL_HEIGHT = 32;

/** The indexes of the pages that have a picture, and where each starts; the last offset is the end. */
function stackPictures(pages, width, labelHeight) {
  const pictured = [...pages.keys()].filter((index) => pages[index].imageUri);
  const offsets = [0];
  for (const index of pictured) {
    offsets.push(offsets.at(-1) + labelHeight + (pages[index].height * width) / pages[index].width);
  }
  return { pictured, offsets };
}

/** The pages' pictures, one under another. It scrolls to the `active` line of the draft. */
export default function PictureStrip({ pages, maxHeight, active, doubts, onPickLine }) {
  const { colors } = useTheme();
  const list = useRef(null);
  const [width, setWidth] = useState(0);
  const doubtfulWords = useMemo(() => new Set(doubts.map((mark) => mark.word)), [doubts]);
  const labelHeight = pages.length > 1 ? LABEL_HEIGHT : 0;

  const { pictured, offsets } = useMemo(
    () => stackPictures(pages, width, labelHeight),
    [pages, width, labelHeight],
  );
  const height = Math.min(maxHeight, offsets.at(-1));

  const shownIndex = active?.pageIndex ?? pictured[0];
  const shownPage = pages[shownIndex];
  const shownLine = active?.line ?? shownPage.blocks?.[0]?.lines[0];
  const lineY =
    shownLine &&
    offsets[pictured.indexOf(shownIndex)] +
      labelHeight +
      (pointIn(shownLine.box, 0.5, 0.5)[1] * width) / shownPage.width;

  useEffect(() => {
    if (lineY !== undefined)
      list.current?.scrollToOffset({ offset: Math.max(0, lineY - height / 2) });
  }, [lineY, height]);

  const renderPage = ({ item: index }) => (
    <View>
      {labelHeight ? (
        <View style={styles.label}>
          <Badge label={`Page ${pages[index].pageNumber ?? index + 1}`} tone="muted" />
        </View>
      ) : null}
      <BoxedPicture
        page={pages[index]}
        width={width}
        activeLine={active?.pageIndex === index ? active.line : undefined}
        doubtfulWords={doubtfulWords}
        onPickLine={onPickLine}
      />
    </View>
  );

  return (
    <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <View
        testID="pictures"
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 ? (
          <FlatList
            ref={list}
            data={pictured}
            keyExtractor={String}
            renderItem={renderPage}
            getItemLayout={(_, index) => ({
              index,
              length: offsets[index + 1] - offsets[index],
              offset: offsets[index],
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
