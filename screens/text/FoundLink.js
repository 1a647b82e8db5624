import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import { SPACE } from '../../constants/layout';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { openLink } from '../../services/sharing/links';
import { copyText } from '../../stores/deliver';
import { CONTENT_TYPES, parsePayload } from '../../utils/payloads/contentTypes';

export default function FoundLink({ label, payload, onLeave }) {
  const openEditor = useOpenEditor();
  const content = parsePayload(payload);
  const { icon, tone, actions } = CONTENT_TYPES[content.type];
  const [action] = actions(content);

  function makeCode() {
    onLeave();
    openEditor({ format: 'qr', payload });
  }

  return (
    <View style={styles.link}>
      <Inline gap={SPACE.md}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="rowTitle" numberOfLines={3} style={styles.label}>
          {label}
        </AppText>
        <IconButton icon="copy-outline" label={`Copy ${label}`} onPress={() => copyText(label)} />
      </Inline>
      {action.warnings?.length > 0 ? (
        <Notice tone="warning" message={action.warnings.join('\n')} />
      ) : null}
      <Inline>
        <Button
          title={action.label}
          label={`${action.label}: ${label}`}
          variant="tinted"
          tone={tone}
          compact
          grow
          onPress={() => openLink(action.open)}
        />
        <Button
          title="Make QR code"
          label={`Make QR code: ${label}`}
          variant="neutral"
          compact
          grow
          onPress={makeCode}
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({ link: { gap: SPACE.sm }, label: { flex: 1 } });
