import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import FormField from '../../components/FormField';
import { SPACE } from '../../constants/layout';

/** A form field for a count, or with `unit` for a measurement. Only pixels have no fractions. */
export default function NumberField({ unit, ...props }) {
  const suffix = (
    <AppText variant="value" tone="muted" style={styles.unit}>
      {unit}
    </AppText>
  );
  return (
    <FormField
      inputMode={unit && unit !== 'px' ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      maxLength={7}
      selectTextOnFocus
      trailing={unit ? suffix : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ unit: { marginRight: SPACE.md } });
