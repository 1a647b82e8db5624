import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** `action` holds the props of a Button. */
export default function EmptyState({ icon, title, hint, action, children }) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone="muted" size={88} />
      <AppText variant="cardTitle" centered role="heading" style={styles.title}>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="value" tone="muted" centered style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      {action ? <Button style={styles.action} {...action} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xxl,
  },
  title: { marginTop: SPACE.sm },
  hint: { maxWidth: 300 },
  action: { marginTop: SPACE.md, paddingHorizontal: SPACE.xxl },
});
