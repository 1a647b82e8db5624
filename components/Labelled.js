import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import AppText from './AppText';
import Inline from './Inline';
import Notice from './Notice';

/** The frame of any field: a label above (with `aside` at its right), and an error or hint below. */
export default function Labelled({ label, aside, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Inline>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {aside}
        </Inline>
      ) : null}
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm }, label: { flex: 1 } });
