import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { decrypt } from '../services/cipher/cipher';
import { CONTENT_TYPES, parsePayload } from '../utils/payloads/contentTypes';
import { DAMAGED_MESSAGE } from '../utils/payloads/sealed';
import Badge from './Badge';
import Button from './Button';
import Card from './Card';
import Inline from './Inline';
import Notice from './Notice';
import PassphraseForm from './payload/PassphraseForm';
import PayloadActions from './payload/PayloadActions';
import PayloadFields from './payload/PayloadFields';
import PayloadText from './payload/PayloadText';

function Locked({ payload, isDamaged, onDecrypted }) {
  return (
    <>
      <PayloadText text={payload} limit={80} variant="caption" tone="muted" mono />
      {isDamaged ? (
        <Notice
          tone="danger"
          title={DAMAGED_MESSAGE}
          message="Part of it is missing or changed, so no passphrase can open it."
        />
      ) : (
        <PassphraseForm
          title="Decrypt"
          onSubmit={async (typed) => onDecrypted(await decrypt(payload, typed))}
        />
      )}
    </>
  );
}

/** What a code holds and what can be done with it. `badges` go before that of its content type. */
export default function PayloadDetails({ payload, badges }) {
  const [opened, setOpened] = useState(null);

  if (opened?.payload === payload) {
    const decrypted = <Badge label="Decrypted" icon="lock-open" tone="success" />;
    return (
      <View style={styles.stack}>
        <PayloadDetails
          payload={opened.text}
          badges={
            <>
              {badges}
              {decrypted}
            </>
          }
        />
        <Button
          title="Lock again"
          icon="lock-closed-outline"
          variant="neutral"
          onPress={() => setOpened(null)}
        />
      </View>
    );
  }

  const content = parsePayload(payload);
  const { label, icon, tone, actions: actionsFor } = CONTENT_TYPES[content.type];
  const actions = actionsFor(content, Platform.OS, payload);
  const warnings = actions.flatMap((action) => action.warnings ?? []);
  return (
    <View style={styles.stack}>
      <Card style={styles.card}>
        <Inline gap={6} wrap>
          {badges}
          <Badge label={label} icon={icon} tone={tone} />
        </Inline>
        {content.type === 'encrypted' ? (
          <Locked
            payload={payload}
            isDamaged={content.damaged}
            onDecrypted={(text) => setOpened({ payload, text })}
          />
        ) : (
          <PayloadFields payload={payload} content={content} />
        )}
        {warnings.length > 0 ? (
          <Notice tone="warning" title="Check this link" message={warnings.join('\n')} />
        ) : null}
      </Card>
      <PayloadActions payload={payload} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 10 }, card: { marginBottom: SPACE.xs } });
