import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';

/** Steps through the parts of a long text. */
export default function PartSteps({ part: { index, count, show } }) {
  if (count === 1) return null;
  return (
    <Inline style={styles.steps}>
      <IconButton
        icon="chevron-back"
        label="Previous part"
        repeatable
        disabled={index === 0}
        onPress={() => show(index - 1)}
      />
      <AppText variant="label" tone="muted" aria-live="polite">
        Part {index + 1} of {count}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next part"
        repeatable
        disabled={index === count - 1}
        onPress={() => show(index + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ steps: { justifyContent: 'center' } });
