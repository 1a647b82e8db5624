import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import { RADIUS, SHADOW, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { clearNotice, useNotices } from '../../stores/notices';

export default function StorageNotices() {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [first] = Object.entries(useNotices());
  if (!first) return null;
  const [key, { message, retry }] = first;

  return (
    <View style={[styles.banner, { top: top + SPACE.sm, backgroundColor: colors.card }]}>
      <Notice tone="danger" message={message}>
        <Inline>
          {retry ? <Button title="Retry" compact grow onPress={retry} /> : null}
          <Button title="Dismiss" variant="neutral" compact grow onPress={() => clearNotice(key)} />
        </Inline>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    borderRadius: RADIUS.chip,
    ...SHADOW.floating,
  },
});
