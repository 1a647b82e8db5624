import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCodeStyle } from '../../hooks/useCodeStyle';
import { useLoaded } from '../../hooks/useLoaded';
import { codeScene } from '../../utils/codes/codeScene';
import { BARCODE_FORMATS, CODE_FORMATS, checkBarcode } from '../../utils/codes/formats';

const schema = z
  .object({ format: z.enum(BARCODE_FORMATS), typed: z.string() })
  .superRefine(({ format, typed }, context) => {
    const { error } = checkBarcode(format, typed);
    if (error) context.addIssue({ code: 'custom', path: ['typed'], message: error });
  });

/** The form, style and preview of a barcode. `code` is set only while the value can be drawn. */
export function useBarcodeDraft(initial) {
  const [start] = useState({
    format: initial.format ?? BARCODE_FORMATS[0],
    typed: initial.payload ?? '',
  });
  const { style, changeStyle, isRestyled } = useCodeStyle(initial.style);
  const { control, getValues, setValue, trigger, clearErrors } = useForm({
    defaultValues: start,
    resolver: zodResolver(schema),
    mode: 'onChange',
  });
  const { format, typed } = useWatch({ control });
  const { value } = checkBarcode(format, typed);
  const payload = value ?? CODE_FORMATS[format].example;
  const { value: scene, error } = useLoaded(
    useCallback(() => codeScene({ format, payload, style }), [format, payload, style]),
  );

  useEffect(() => {
    if (getValues('typed')) trigger('typed');
    else clearErrors();
  }, [format, getValues, trigger, clearErrors]);

  const hasNewContent = typed !== start.typed || (Boolean(typed) && format !== start.format);
  return {
    control,
    format,
    typed,
    value,
    style,
    changeFormat: (next) => setValue('format', next),
    changeStyle,
    code: value && scene ? { format, payload: value, style } : undefined,
    hasChanges: hasNewContent || isRestyled,
    preview: { scene, error, isSample: !value, isFaded: !value, summary: value },
  };
}
