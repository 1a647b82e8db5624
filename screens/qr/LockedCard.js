import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { DAMAGED_MESSAGE, isDamaged } from '../../utils/payloads/sealed';

/** Stands in for the form while an encrypted code's content is unknown. */
export default function LockedCard({ content: { locked, unlock, startAgain } }) {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { passphrase: '' } });
  const submit = handleSubmit(({ passphrase }) =>
    unlock(passphrase).catch(({ message }) => setError('passphrase', { message })),
  );

  return (
    <Card icon="lock-closed-outline" title="Encrypted content">
      {isDamaged(locked) ? (
        <Notice tone="danger" message={DAMAGED_MESSAGE} />
      ) : (
        <>
          <AppText variant="caption" tone="muted">
            You can restyle this code as it is. To change what it holds, enter its passphrase.
          </AppText>
          <FormField
            control={control}
            name="passphrase"
            label="Passphrase"
            secret
            onSubmitEditing={submit}
          />
          <Button variant="tinted" icon="lock-open-outline" title="Unlock" onPress={submit} />
        </>
      )}
      <Button variant="plain" compact title="Replace the content" onPress={startAgain} />
    </Card>
  );
}
