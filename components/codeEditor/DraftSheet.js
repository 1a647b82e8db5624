import { confirmDiscard } from '../../hooks/useLeaveGuard';
import Button from '../Button';
import Sheet from '../Sheet';

/** A tall sheet that ends in Done, and asks before it is closed with changes. */
export default function DraftSheet({ hasChanges, canFinish, onFinish, onClose, ...props }) {
  async function close() {
    if (!hasChanges || (await confirmDiscard('The code stays as it was.'))) onClose();
  }

  const done = <Button grow title="Done" disabled={!canFinish} onPress={onFinish} />;
  return <Sheet visible tall footer={done} onClose={close} {...props} />;
}
