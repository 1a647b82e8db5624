import { useIsFocused, useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { RADIUS, SHADOW, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { useToastFloor } from '../../hooks/useToastFloor';
import { codes } from '../../stores/codes';
import { moveCodes } from '../../stores/folderActions';
import { showToast, showUndoToast } from '../../stores/overlays';
import { countOf } from '../../utils/words';
import FolderSheet from './FolderSheet';

export const SELECTION_BAR_HEIGHT = 60;

/** What can be done with several codes at once. */
export default function SelectionBar({ ids, onDone }) {
  const { colors } = useTheme();
  const router = useRouter();
  const bottom = useTabBarClearance() - SPACE.md;
  const onLayout = useToastFloor(bottom);
  const [isMoving, setMoving] = useState(false);
  const disabled = ids.length === 0;
  useHardwareBack(onDone, useIsFocused());

  function move(folder) {
    moveCodes(ids, folder.id);
    showToast(`${countOf(ids.length, 'code')} moved to ${folder.name}`);
    onDone();
  }

  function remove() {
    showUndoToast(`${countOf(ids.length, 'code')} deleted`, codes.remove(ids));
    onDone();
  }

  const printLabels = () => router.push({ pathname: '/labels', params: { ids: ids.join() } });

  return (
    <View
      onLayout={onLayout}
      style={[styles.bar, { bottom, backgroundColor: colors.raised, borderColor: colors.border }]}
    >
      <IconButton icon="close" tone="muted" label="Stop selecting" onPress={onDone} />
      <Button
        title="Labels"
        icon="print-outline"
        variant="tinted"
        compact
        grow
        disabled={disabled}
        onPress={printLabels}
      />
      <Button
        title="Move"
        icon="folder-outline"
        variant="tinted"
        compact
        grow
        disabled={disabled}
        onPress={() => setMoving(true)}
      />
      <IconButton
        icon="trash-outline"
        tone="danger"
        label="Delete selected"
        disabled={disabled}
        onPress={remove}
      />
      <FolderSheet visible={isMoving} onPick={move} onClose={() => setMoving(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    minHeight: SELECTION_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    ...SHADOW.floating,
  },
});
