import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import AppText from './AppText';
import Inline from './Inline';

export default function TabTitle({ title, subtitle, actions }) {
  return (
    <Inline gap={0}>
      <View style={styles.text}>
        <AppText variant="pageTitle" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText tone="muted">{subtitle}</AppText> : null}
      </View>
      {actions}
    </Inline>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2, paddingVertical: SPACE.xs } });
