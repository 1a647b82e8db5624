import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Inline from '../../components/Inline';
import StoredImage from '../../components/StoredImage';
import Tappable from '../../components/Tappable';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { categoryLabel } from '../../utils/templates/templateList';

function TemplateTile({ template, width, onPress }) {
  const { colors } = useTheme();
  const { name, category, animated } = template;
  const frame = { height: width * 1.2, backgroundColor: colors.field, borderColor: colors.border };
  return (
    <Tappable
      label={animated ? `${name}, animated` : name}
      onPress={() => onPress(template)}
      style={{ width }}
    >
      <View style={[styles.frame, frame]}>
        {template.builtIn ? (
          <Image source={template.thumbnail} resizeMode="contain" style={styles.picture} />
        ) : (
          <StoredImage location={template.thumbUri} style={styles.picture} />
        )}
      </View>
      <AppText variant="label" numberOfLines={1}>
        {name}
      </AppText>
      <Inline gap={SPACE.xs}>
        {animated ? <Icon name="play-circle" size={14} tone="accent" /> : null}
        <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.caption}>
          {animated ? `Animated · ${categoryLabel(category)}` : categoryLabel(category)}
        </AppText>
      </Inline>
    </Tappable>
  );
}

export default memo(TemplateTile);

const styles = StyleSheet.create({
  frame: {
    padding: SPACE.sm,
    marginBottom: 6,
    borderRadius: RADIUS.field,
    borderWidth: StyleSheet.hairlineWidth,
  },
  picture: { width: '100%', height: '100%' },
  caption: { flexShrink: 1 },
});
