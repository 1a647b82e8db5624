import Notice from '../../../components/Notice';
import { LOSSES } from '../../../constants/pdf';

/** Tells what was not carried over from the original. `losses` are keys of `LOSSES`. */
export default function LossNotice({ losses }) {
  const message = losses.map((loss) => LOSSES[loss]).join('\n\n');
  return <Notice tone="warning" title="Keep the original too" message={message} />;
}
