import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Notice from '../../../components/Notice';
import StoredImage from '../../../components/StoredImage';
import { RADIUS, SHADOW, SPACE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/theme';
import { WHITE } from '../../../utils/colors/colors';

/** A page's picture, as large as the space allows. `overlay(size)` lies exactly over it. */
export default function PageStage({ preview: { picture, error }, overlay }) {
  const { colors } = useTheme();
  const [room, setRoom] = useState(null);

  function content() {
    if (error) return <Notice tone="danger" message={error.message} />;
    if (!picture || !room)
      return <ActivityIndicator color={colors.muted} aria-label="Drawing the page" />;
    const fit = (side) => (room[side] - 2 * SPACE.md) / picture[side];
    const scale = Math.max(0, Math.min(fit('width'), fit('height')));
    const size = { width: picture.width * scale, height: picture.height * scale };
    return (
      <View style={[styles.paper, size]}>
        <StoredImage location={picture.location} label="Page preview" style={size} />
        {overlay?.(size)}
      </View>
    );
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout)}
      style={[styles.stage, error && styles.failed, { backgroundColor: colors.field }]}
    >
      {content()}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  failed: { alignItems: 'stretch', padding: SPACE.lg },
  paper: { position: 'absolute', backgroundColor: WHITE, ...SHADOW.row },
});
