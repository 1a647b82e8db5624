import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import AppText from '../AppText';
import Icon from '../Icon';
import Inline from '../Inline';

function statusOf({ preview: { error, fault, isSample, summary }, verdict }) {
  if (error) {
    return {
      title: 'Can’t be drawn',
      icon: 'alert-circle',
      tone: 'danger',
      lines: [error.message],
    };
  }
  // On a small screen the field's own error may be out of sight.
  if (fault) return { title: 'Not ready', icon: 'alert-circle', tone: 'danger', lines: [fault] };
  if (verdict?.scans === false) {
    return { title: 'May not scan', icon: 'warning', tone: 'warning', lines: verdict.problems };
  }
  if (isSample) {
    const lines = ['Fill in the form to see your own code.'];
    return { title: 'Sample', icon: 'eye-outline', tone: 'muted', lines };
  }
  return verdict
    ? { title: 'Scans', icon: 'checkmark-circle', tone: 'success', lines: [summary] }
    : { title: 'Checking…', icon: 'scan-outline', tone: 'muted', lines: [summary] };
}

const Status = memo(function Status({ title, icon, tone, text, maxLines, centered }) {
  return (
    <View role="status" style={[styles.status, centered && styles.centered]}>
      <Inline gap={6}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="control" tone={tone} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </Inline>
      <AppText variant="caption" tone="muted" numberOfLines={maxLines} centered={centered}>
        {text}
      </AppText>
    </View>
  );
});

/** The scan check's verdict on a preview, over the causes or, with none, what the code holds. */
export default function ScanStatus({ preview, verdict, ...layout }) {
  const { lines, ...status } = statusOf({ preview, verdict });
  return <Status {...status} text={lines.join('\n')} {...layout} />;
}

const styles = StyleSheet.create({
  status: { gap: SPACE.xs },
  centered: { alignItems: 'center' },
  title: { flexShrink: 1 },
});
