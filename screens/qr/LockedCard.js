import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import PassphraseForm from '../../components/payload/PassphraseForm';
import { DAMAGED_MESSAGE, isDamaged } from '../../utils/payloads/sealed';

/** Stands in for the form while an encrypted code's content is unknown. */
export default function LockedCard({ content: { locked, unlock, startAgain } }) {
  return (
    <Card icon="lock-closed-outline" title="Encrypted content">
      {isDamaged(locked) ? (
        <Notice tone="danger" message={DAMAGED_MESSAGE} />
      ) : (
        <>
          <AppText variant="caption" tone="muted">
            You can restyle this code as it is. To change what it holds, enter its passphrase.
          </AppText>
          <PassphraseForm title="Unlock" variant="tinted" onSubmit={unlock} />
        </>
      )}
      <Button variant="plain" compact title="Replace the content" onPress={startAgain} />
    </Card>
  );
}
