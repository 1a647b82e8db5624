import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import AppText from '../AppText';
import Icon from '../Icon';
import Inline from '../Inline';

function statusOf({ preview: { error, isSample, summary }, verdict }) {
  if (error) {
    return {
      title: 'Can’t be drawn',
      icon: 'alert-circle',
      tone: 'danger',
      lines: [error.message],
    };
  }
  if (verdict?.scans === false) {
    return { title: 'May not scan', icon: 'warning', tone: 'warning', lines: verdict.problems };
  }
  if (isSample) {
    const lines = ['Your code appears here as you type.'];
    return { title: 'Sample', icon: 'eye-outline', tone: 'muted', lines };
  }
  return verdict
    ? { title: 'Scans', icon: 'checkmark-circle', tone: 'success', lines: [summary] }
    : { title: 'Checking…', icon: 'scan-outline', tone: 'muted', lines: [summary] };
}

/** The scan check's verdict on a preview, over the causes or, with none, what the code holds. */
export default function ScanStatus({ preview, verdict, maxLines }) {
  const { title, icon, tone, lines } = statusOf({ preview, verdict });
  return (
    <View role="status" style={styles.status}>
      <Inline gap={6}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="control" tone={tone} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </Inline>
      <AppText variant="caption" tone="muted" numberOfLines={maxLines}>
        {lines.join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACE.xs }, title: { flexShrink: 1 } });
