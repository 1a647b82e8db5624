import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Tappable from './Tappable';

/** A title over a description. With `onPress` it is a button that ends in a chevron, or in `trailing`. */
export default function Row({
  title,
  description,
  value,
  icon,
  tone,
  destructive,
  leading,
  trailing,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? 'danger' : tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" tone={destructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="value" tone="muted" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ?? (onPress ? <Icon name="chevron-forward" size={18} tone="muted" /> : null)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      label={value ? `${title}, ${value}` : title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
