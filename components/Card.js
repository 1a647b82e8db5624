import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Icon from './Icon';
import Inline from './Inline';

/** Stacks its children 16 apart, under an optional icon, title and `action`. */
export default function Card({ title, icon, action, style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }, style]} {...props}>
      {title ? (
        <Inline>
          {icon ? <Icon name={icon} tone="accent" /> : null}
          <AppText variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </Inline>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.lg, ...SHADOW.card },
  title: { flex: 1 },
});
