import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import FormField from '../../components/FormField';
import Inline from '../../components/Inline';
import { SPACE } from '../../constants/layout';
import { formatMoney } from '../../utils/invoices/amounts';
import { CURRENCY_SIGNS } from '../../utils/invoices/currencies';
import { totalsWhileTyping } from '../../utils/invoices/invoiceForm';

const COMMON_CURRENCIES = Object.entries(CURRENCY_SIGNS).map(([code, sign]) => ({
  value: code,
  label: `${sign} ${code}`,
}));

const SUMS = [
  { key: 'subtotal', label: 'Subtotal', variant: 'value', tone: 'muted' },
  { key: 'tax', label: 'Tax', variant: 'value', tone: 'muted' },
  { key: 'total', label: 'Total', variant: 'sheetTitle' },
];

export default function TotalsCard({ form: { control, setValue } }) {
  const [lines, taxRate, currency] = useWatch({ control, name: ['lines', 'taxRate', 'currency'] });
  const totals = totalsWhileTyping({ lines, taxRate, currency });
  return (
    <Card title="Tax and total" icon="calculator-outline">
      <Inline align="flex-start" gap={SPACE.md}>
        <FormField
          control={control}
          name="taxRate"
          label="Tax rate (%)"
          placeholder="0"
          keyboardType="decimal-pad"
          style={styles.fill}
        />
        <FormField
          control={control}
          name="currency"
          label="Currency"
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          maxLength={3}
          style={styles.fill}
        />
      </Inline>
      <ChipGroup
        scroll
        options={COMMON_CURRENCIES}
        value={currency.toUpperCase()}
        onChange={(code) => setValue('currency', code, { shouldDirty: true, shouldValidate: true })}
      />
      <View style={styles.sums}>
        {SUMS.map(({ key, label, ...look }) => (
          <Inline key={key} accessible>
            <AppText {...look}>{label}</AppText>
            <AppText {...look} style={[styles.fill, styles.amount]}>
              {totals ? formatMoney(totals[key], totals.currency) : '–'}
            </AppText>
          </Inline>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sums: { gap: SPACE.sm },
  amount: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
