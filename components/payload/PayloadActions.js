import { StyleSheet } from 'react-native';
import { openLink } from '../../services/sharing/links';
import { shareWithoutKeeping } from '../../services/sharing/sharing';
import { copyText, shareText } from '../../stores/deliver';
import { confirm } from '../../stores/overlays';
import { safeFileName } from '../../utils/export/fileNames';
import Button from '../Button';
import Inline from '../Inline';

async function openWithCare(link, warnings = []) {
  const isWanted =
    warnings.length === 0 ||
    (await confirm({
      title: 'Open this link?',
      message: warnings.join('\n'),
      icon: 'warning',
      confirmLabel: 'Open anyway',
      destructive: true,
    }));
  if (isWanted) await openLink(link);
}

async function perform({ open, warnings, copy, card }) {
  if (open) await openWithCare(open, warnings);
  else if (copy) await copyText(copy);
  // The card may have been decrypted.
  else await shareWithoutKeeping(safeFileName(card.name, 'vcf'), card.text);
}

/** The content type's own `actions`, the first standing out, then Copy and Share. */
export default function PayloadActions({ payload, actions }) {
  return (
    <>
      {actions.length > 0 ? (
        <Inline wrap gap={10} align="stretch">
          {actions.map((action, index) => (
            <Button
              key={index}
              title={action.label}
              icon={action.icon}
              variant={index === 0 ? 'primary' : 'tinted'}
              style={styles.action}
              onPress={() => perform(action)}
            />
          ))}
        </Inline>
      ) : null}
      <Inline gap={10}>
        <Button
          title="Copy"
          icon="copy-outline"
          variant="tinted"
          grow
          onPress={() => copyText(payload)}
        />
        <Button
          title="Share"
          icon="share-outline"
          variant="tinted"
          grow
          onPress={() => shareText(payload)}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
