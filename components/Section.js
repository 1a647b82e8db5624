import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Card from './Card';

/** A card of rows with dividers between them, under a small grey heading. */
export default function Section({ title, children }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {title ? (
        <AppText variant="section" tone="muted" role="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divided, { borderColor: colors.divider }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs },
  title: { marginTop: SPACE.md, marginBottom: SPACE.xs },
  divided: { borderTopWidth: 1 },
});
