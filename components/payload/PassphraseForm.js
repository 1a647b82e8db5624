import { useState } from 'react';
import { Keyboard } from 'react-native';
import { decrypt } from '../../services/cipher/cipher';
import Button from '../Button';
import TextField from '../TextField';

/** The passphrase and any failed attempt live only in this form's state. */
export default function PassphraseForm({ payload, onDecrypted }) {
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState(null);
  const [isWorking, setWorking] = useState(false);

  async function submit() {
    if (!passphrase) return setError('Enter the passphrase');
    setWorking(true);
    try {
      onDecrypted(await decrypt(payload, passphrase));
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
      <Button title="Decrypt" icon="lock-open-outline" disabled={isWorking} onPress={submit} />
    </>
  );
}
