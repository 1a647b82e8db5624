import CodePickerSheet from '../../../components/CodePickerSheet';
import { replaceCode } from '../../../stores/layerActions';

/** Puts a saved code's content in a layer, which keeps the look that suits its design. */
export default function LibraryCodeSheet({ layer, onClose }) {
  async function apply({ format, payload }) {
    await replaceCode(layer.id, { format, payload, style: layer.props.style });
    onClose();
  }
  return <CodePickerSheet visible kind={layer.type} onPick={apply} onClose={onClose} />;
}
