import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import { SPACE } from '../../constants/layout';
import { readingsOf, typedForm } from '../../utils/invoices/amounts';

/** A number as people type it. Where the text has two readings, each is offered as a button. */
export default function AmountField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const readings = fieldState.invalid ? readingsOf(field.value) : [];
  const choose = (reading) =>
    form.setValue(name, typedForm(reading), { shouldDirty: true, shouldValidate: true });
  return (
    <View style={styles.field}>
      <FormField
        control={form.control}
        name={name}
        keyboardType="decimal-pad"
        selectTextOnFocus
        {...props}
      />
      {readings.length > 1
        ? readings.map((reading) => (
            <Button
              key={reading}
              compact
              variant="tinted"
              title={`Use ${reading}`}
              onPress={() => choose(reading)}
            />
          ))
        : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: SPACE.sm },
});
