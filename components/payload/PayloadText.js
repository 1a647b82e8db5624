import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { revealHidden } from '../../utils/payloads/links';
import AppText from '../AppText';
import Button from '../Button';

/** Selectable text from a code. Only its first `limit` characters show until more is asked for. */
export default function PayloadText({ text, limit = 400, ...props }) {
  const [isWhole, setWhole] = useState(false);
  const isLong = text.length > limit * 1.25;
  const shown = isLong && !isWhole ? `${[...text].slice(0, limit).join('')}…` : text;
  return (
    <>
      <AppText selectable {...props}>
        {revealHidden(shown)}
      </AppText>
      {isLong ? (
        <Button
          title={isWhole ? 'Show less' : 'Show all'}
          variant="plain"
          compact
          style={styles.toggle}
          onPress={() => setWhole(!isWhole)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
