import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import SwitchRow from '../../components/SwitchRow';
import { MIN_PASSPHRASE_LENGTH } from '../../constants/encryption';
import { SPACE } from '../../constants/layout';

export default function EncryptCard({ control }) {
  const { field: isOn } = useController({ control, name: 'secret.isOn' });
  // The fields may open below the screen's edge. Focus brings them into view.
  const [wasTurnedOn, setTurnedOn] = useState(false);

  function turn(value) {
    setTurnedOn(value);
    isOn.onChange(value);
  }

  return (
    <Card style={[styles.card, isOn.value && styles.open]}>
      <SwitchRow
        icon="lock-closed-outline"
        tone="purple"
        title="Encrypt"
        description="Opens in this app, only with the passphrase"
        value={isOn.value}
        onChange={turn}
      />
      {isOn.value ? (
        <>
          <FormField
            control={control}
            name="secret.passphrase"
            label="Passphrase"
            hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Spaces count.`}
            autoFocus={wasTurnedOn}
            secret
          />
          <FormField control={control} name="secret.repeated" label="Repeat passphrase" secret />
          <Notice
            tone="warning"
            message="The passphrase is never stored and cannot be recovered. Without it, the content is lost."
          />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs },
  open: { paddingBottom: SPACE.lg },
});
