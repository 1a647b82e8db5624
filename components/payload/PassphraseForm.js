import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../Button';
import TextField from '../TextField';

/**
 * Gives a typed passphrase to `onSubmit`, and shows why if that fails. The passphrase and any failed
 * attempt live only in this form's state.
 */
export default function PassphraseForm({ title, variant, onSubmit }) {
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState(null);
  const [isWorking, setWorking] = useState(false);

  async function submit() {
    if (!passphrase) return setError('Enter the passphrase');
    setWorking(true);
    try {
      await onSubmit(passphrase);
      Keyboard.dismiss();
    } catch (failure) {
      setError(failure.message);
    }
    setWorking(false);
  }

  function edit(typed) {
    setPassphrase(typed);
    setError(null);
  }

  return (
    <>
      <TextField
        label="Passphrase"
        secret
        value={passphrase}
        error={error}
        returnKeyType="go"
        onChangeText={edit}
        onSubmitEditing={submit}
      />
      <Button
        title={title}
        variant={variant}
        icon="lock-open-outline"
        disabled={isWorking}
        onPress={submit}
      />
    </>
  );
}
