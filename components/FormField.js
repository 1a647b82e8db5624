import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to a react-hook-form field, showing that field's error. */
export default function FormField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
