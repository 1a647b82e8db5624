import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

/**
 * A form with no submit, whose rules depend on its values. `parsed` is what `schemaFor(values)`
 * makes of them, or undefined while a field is wrong; it keeps its identity until it changes.
 */
export function useLiveForm(schemaFor, defaultValues) {
  const { control, setValue, trigger } = useForm({
    defaultValues,
    resolver: (values, ...rest) => zodResolver(schemaFor(values))(values, ...rest),
  });
  const values = useWatch({ control });
  const json = JSON.stringify(schemaFor(values).safeParse(values).data);
  const parsed = useMemo(() => json && JSON.parse(json), [json]);

  // One field can put another out of range, so all are checked on any change.
  useEffect(() => {
    trigger();
  }, [values, trigger]);

  const change = (changes) =>
    Object.entries(changes).forEach(([name, value]) => setValue(name, value));

  return { control, values, parsed, change };
}
