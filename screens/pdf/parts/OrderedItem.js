import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { shortName } from '../../../utils/pdf/names';

/** What a row of a ReorderList holds. */
export default function OrderedItem({ leading, title, caption, onRemove }) {
  return (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {shortName(title)}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      <IconButton
        icon="close"
        size={20}
        tone="muted"
        label={`Remove ${title}`}
        onPress={onRemove}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
