import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import AmountField from './AmountField';

function LineFields({ form, index, onRemove }) {
  const { colors } = useTheme();
  const line = `Line ${index + 1}`;
  const removal = (
    <IconButton
      icon="trash-outline"
      size={20}
      tone="muted"
      label={`Remove line ${index + 1}`}
      onPress={() => onRemove(index)}
    />
  );
  return (
    <View style={[styles.line, index > 0 && [styles.divided, { borderColor: colors.border }]]}>
      <FormField
        control={form.control}
        name={`lines.${index}.desc`}
        label={line}
        aria-label={`${line} description`}
        placeholder="Description"
        trailing={onRemove ? removal : null}
      />
      <Inline align="flex-start" gap={SPACE.md}>
        <AmountField
          form={form}
          name={`lines.${index}.qty`}
          label="Quantity"
          aria-label={`${line} quantity`}
        />
        <AmountField
          form={form}
          name={`lines.${index}.unitPrice`}
          label="Unit price"
          aria-label={`${line} unit price`}
          placeholder="0.00"
        />
      </Inline>
    </View>
  );
}

export default memo(LineFields);

const styles = StyleSheet.create({
  line: { gap: SPACE.md },
  divided: { borderTopWidth: 1, paddingTop: SPACE.lg },
});
