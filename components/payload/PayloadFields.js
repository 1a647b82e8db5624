import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { CONTENT_TYPES } from '../../utils/payloads/contentTypes';
import { PASSWORD_MASK } from '../../utils/payloads/types/wifi';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Inline from '../Inline';
import PayloadText from './PayloadText';

const LONGEST_HEADLINE = 80;

const leadVariant = (text) => (text.length > LONGEST_HEADLINE ? 'body' : 'cardTitle');

function Field({ label, trailing, ...text }) {
  return (
    <Inline>
      <View style={styles.field}>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        <PayloadText {...text} />
      </View>
      {trailing}
    </Inline>
  );
}

/** What a payload means, field by field, and then its raw text. */
export default function PayloadFields({ payload, content }) {
  const { colors } = useTheme();
  const [isRevealed, setRevealed] = useState(false);
  const { details, conceal } = CONTENT_TYPES[content.type];
  const fields = details(content).filter(({ value }) => value);
  if (fields.length === 0) return <PayloadText text={payload} variant={leadVariant(payload)} />;

  const eye = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide password' : 'Show password'}
      tone="muted"
      repeatable
      onPress={() => setRevealed(!isRevealed)}
    />
  );
  return (
    <>
      <View style={styles.fields}>
        {fields.map(({ label, value, isSecret }, index) => (
          <Field
            key={index}
            label={label}
            text={isSecret && !isRevealed ? PASSWORD_MASK : value}
            variant={index === 0 ? leadVariant(value) : 'body'}
            trailing={isSecret ? eye : null}
          />
        ))}
      </View>
      <View style={[styles.raw, { backgroundColor: colors.field }]}>
        <Field
          label="Raw text"
          text={conceal && !isRevealed ? conceal(payload) : payload}
          limit={content.type === 'contact' ? 60 : 110}
          variant="caption"
          mono
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.md },
  field: { flex: 1, gap: 2 },
  raw: { padding: SPACE.md, borderRadius: RADIUS.button },
});
