import Row from '../../components/Row';
import Section from '../../components/Section';
import { useTask } from '../../hooks/useTask';
import { pickDocuments } from '../../services/files/pickDocuments';
import { makeBackup, openBackup, restoreBackup } from '../../stores/backupActions';
import { shareFile } from '../../stores/deliver';
import { confirm, showToast } from '../../stores/overlays';
import { countOf, whenText } from '../../utils/words';

export default function BackupSection() {
  const run = useTask();

  async function backUp() {
    const file = await run('Making a backup', makeBackup);
    if (file) await shareFile(file);
  }

  async function restore() {
    const [file] = await pickDocuments();
    const backup =
      file && (await run('Checking the backup', (task) => openBackup(file.location, task)));
    if (!backup) return;
    const contents = `${countOf(backup.recordCount, 'record')} and ${countOf(backup.media.size, 'file')}`;
    const isConfirmed = await confirm({
      title: 'Replace everything?',
      message: `This backup (${whenText(backup.createdAt)}) holds ${contents}. Whatever was added or changed on this device since then will be lost.`,
      confirmLabel: 'Restore',
      destructive: true,
    });
    if (!isConfirmed) return;
    const replaceAll = async () => {
      await restoreBackup(backup);
      showToast({ title: 'Backup restored', detail: contents });
    };
    await run('Restoring', replaceAll, { canCancel: false });
  }

  return (
    <Section title="Backup">
      <Row
        title="Back up everything"
        description="Nothing is in the cloud, so keep this file somewhere safe. It is not encrypted."
        onPress={backUp}
      />
      <Row
        title="Restore from a backup"
        description="Replaces what is on this device"
        onPress={restore}
      />
    </Section>
  );
}
