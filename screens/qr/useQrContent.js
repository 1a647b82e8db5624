import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { get, useForm, useWatch } from 'react-hook-form';
import { decrypt, encrypt } from '../../services/cipher/cipher';
import { byteLength } from '../../utils/codes/qrCapacity';
import {
  contentFieldsOf,
  differsFrom,
  qrFormOf,
  qrFormSchema,
  textOf,
} from '../../utils/codes/qrForm';
import { isSealed, sealedPlaceholder } from '../../utils/payloads/sealed';

const SECRET_FIELDS = ['secret.passphrase', 'secret.repeated'];

const fieldNamesOf = (values) => [
  ...contentFieldsOf(values).map(({ name }) => name),
  ...(values.secret.isOn ? SECRET_FIELDS : []),
];

const sourceOf = (text, passphrase) => ({ text, form: qrFormOf(text, passphrase) });

const resolver = (values, source, options) =>
  zodResolver(qrFormSchema(values, source))(values, source, options);

/**
 * What a QR code holds while it is edited. `payload` is what the preview draws, if the form is
 * valid; `finish()` resolves to what is saved, or shows the form's errors and resolves to nothing.
 * An encrypted code opens `locked`: its payload stays as it is until it is unlocked and changed.
 */
export function useQrContent(initialPayload = '') {
  const [locked, setLocked] = useState(isSealed(initialPayload) ? initialPayload : null);
  const [source, setSource] = useState(() => sourceOf(locked ? '' : initialPayload));
  const [sealed, setSealed] = useState(null);
  const { control, reset, trigger, getFieldState, formState } = useForm({
    defaultValues: source.form,
    context: source,
    resolver,
    mode: 'onTouched',
  });
  const values = useWatch({ control });
  const text = textOf(values, source);
  const { isOn: isEncrypted, passphrase } = values.secret;

  // One field can mend another's error, as the passphrase does for its repetition.
  useEffect(() => {
    const invalid = fieldNamesOf(values).filter((name) => getFieldState(name).invalid);
    if (invalid.length > 0) trigger(invalid);
  }, [values, getFieldState, trigger]);

  const secretBytes = isEncrypted && text ? byteLength(text) : 0;
  const placeholder = useMemo(() => sealedPlaceholder('x'.repeat(secretBytes)), [secretBytes]);
  const isSealedCurrent = sealed && sealed.text === text && sealed.passphrase === passphrase;
  const isPlaceholder = secretBytes > 0 && !isSealedCurrent;
  const encrypted = isPlaceholder ? placeholder : sealed?.payload;

  function open(nextSource) {
    reset(nextSource.form);
    setSource(nextSource);
    setLocked(null);
  }

  async function unlock(typed) {
    const plain = await decrypt(locked, typed);
    setSealed({ text: plain, passphrase: typed, payload: locked });
    open(sourceOf(plain, typed));
  }

  async function finish() {
    if (locked) return locked;
    if (!(await trigger(undefined, { shouldFocus: true }))) return undefined;
    if (!isEncrypted) return text;
    const payload = isSealedCurrent ? sealed.payload : await encrypt(text, passphrase);
    setSealed({ text, passphrase, payload });
    return payload;
  }

  return {
    control,
    values,
    locked,
    payload: locked ?? (secretBytes > 0 ? encrypted : text),
    isPlaceholder,
    fault: fieldNamesOf(values)
      .map((name) => get(formState.errors, name)?.message)
      .find(Boolean),
    hasChanges: differsFrom(values, source.form),
    unlock,
    startAgain: () => open(sourceOf('')),
    finish,
  };
}
