import { replaceCode } from '../../../stores/layerActions';
import CodeEditSheet from '../../qr/CodeEditSheet';

export default function CodeLayerSheet({ layer, onClose }) {
  async function apply(code) {
    await replaceCode(layer.id, code);
    onClose();
  }
  return (
    <CodeEditSheet
      visible
      code={{ format: 'qr', ...layer.props }}
      onDone={apply}
      onClose={onClose}
    />
  );
}
