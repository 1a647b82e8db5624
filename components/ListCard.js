import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Inline from './Inline';
import Tappable from './Tappable';

/** A row of a list, as its own card: a thumbnail, a title, badges and a caption. `trailing` may hold buttons. */
export default function ListCard({
  leading,
  title,
  titleLines = 1,
  badges,
  caption,
  trailing,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Tappable label={title} accessibilityHint={caption} style={styles.main} {...props}>
        {leading}
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={titleLines}>
            {title}
          </AppText>
          {badges ? (
            <Inline gap={SPACE.xs} wrap>
              {badges}
            </Inline>
          ) : null}
          {caption ? (
            <AppText variant="caption" tone="muted" numberOfLines={2}>
              {caption}
            </AppText>
          ) : null}
        </View>
      </Tappable>
      {trailing ? (
        <Inline gap={0} style={styles.trailing}>
          {trailing}
        </Inline>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: RADIUS.field, ...SHADOW.row },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  text: { flex: 1, gap: SPACE.xs },
  trailing: { paddingRight: SPACE.xs },
});
