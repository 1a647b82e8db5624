import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MAX_PAGE_WIDTH, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useScanCheck } from '../../hooks/useScanCheck';
import Sheet from '../Sheet';
import Tappable from '../Tappable';
import PreviewPicture from './PreviewPicture';
import ScanStatus from './ScanStatus';

const TYPING_HEIGHT = 60;
const STATUS_LINE = 18;

function pictureSize({ width, height }, { isWide, isTyping }) {
  if (isTyping) return { width: TYPING_HEIGHT * (isWide ? 2 : 1), height: TYPING_HEIGHT };
  const side = Math.round(Math.min(width * 0.5, height * 0.21));
  return isWide ? { width, height: Math.round(height * 0.17) } : { width: side, height: side };
}

/**
 * An editor's pinned preview with the scan check's verdict; a tap enlarges it. `preview` is
 * `{ scene, error, fault, summary, isSample, isFaded }`. While the keyboard is open it shrinks,
 * and its `action` and children make way.
 */
export default function LivePreview({ preview, isWide, action, children }) {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const isTyping = useKeyboardOpen();
  const { scene, error, isFaded } = preview;
  const picture = { scene, error, isFaded };
  const verdict = useScanCheck(scene);
  const [isEnlarged, setEnlarged] = useState(false);

  const width = Math.min(window.width, MAX_PAGE_WIDTH) - 2 * SPACE.lg;
  const size = pictureSize({ width, height: window.height }, { isWide, isTyping });
  const tallness = scene ? scene.height / scene.width : 1;
  const isStacked = isWide && !isTyping;
  const maxLines = isStacked ? 2 : Math.floor(size.height / STATUS_LINE) - 1;

  return (
    <View style={[styles.strip, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <View style={isStacked ? styles.stacked : styles.beside}>
        <Tappable label="Enlarge the preview" onPress={() => setEnlarged(true)}>
          <PreviewPicture {...picture} {...size} />
        </Tappable>
        <View style={isStacked ? styles.statusBelow : styles.statusBeside}>
          <ScanStatus
            preview={preview}
            verdict={verdict}
            maxLines={maxLines}
            centered={isStacked}
          />
          {isTyping ? null : action}
        </View>
      </View>
      {isTyping ? null : children}
      <Sheet visible={isEnlarged} title="Preview" onClose={() => setEnlarged(false)}>
        <PreviewPicture
          {...picture}
          width={width}
          height={Math.min(width * tallness, window.height * 0.55)}
        />
        <ScanStatus preview={preview} verdict={verdict} centered />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 10, paddingHorizontal: SPACE.lg, paddingVertical: 10, borderBottomWidth: 1 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stacked: { gap: SPACE.sm },
  statusBeside: { flex: 1, gap: SPACE.sm },
  // Room for two lines, so that the form does not jump as the verdict changes.
  statusBelow: { minHeight: 60 },
});
