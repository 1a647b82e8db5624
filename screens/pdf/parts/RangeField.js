import TextField from '../../../components/TextField';

/** Pages typed as "1-3,5". An empty field shows no error. */
export default function RangeField({ value, error, ...props }) {
  return (
    <TextField
      label="Pages"
      placeholder="1-3,5"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      error={value.trim() ? error : undefined}
      {...props}
    />
  );
}
