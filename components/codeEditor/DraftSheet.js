import { confirm } from '../../stores/overlays';
import Button from '../Button';
import Sheet from '../Sheet';

/** A tall sheet that ends in Done, and asks before it is closed with changes. */
export default function DraftSheet({ hasChanges, canFinish, onFinish, onClose, ...props }) {
  async function close() {
    const canClose =
      !hasChanges ||
      (await confirm({
        title: 'Discard changes?',
        message: 'The code stays as it was.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canClose) onClose();
  }

  const done = <Button grow title="Done" disabled={!canFinish} onPress={onFinish} />;
  return <Sheet visible tall footer={done} onClose={close} {...props} />;
}
