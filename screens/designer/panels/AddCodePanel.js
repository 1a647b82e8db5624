import { useState } from 'react';
import CodePickerSheet from '../../../components/CodePickerSheet';
import { addLayer, codeContent } from '../../../stores/layerActions';
import CodeEditSheet from '../../qr/CodeEditSheet';
import { TileGrid } from '../ChoiceTile';
import IconChoice from './IconChoice';

const NEW_QR = { format: 'qr' };
const NEW_BARCODE = { format: 'code128' };

const addCode = async (code) => addLayer(await codeContent(code));

export default function AddCodePanel() {
  const [newCode, setNewCode] = useState(null);
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <TileGrid label="Kind of code">
        <IconChoice
          columns={3}
          icon="qr-code-outline"
          label="QR code"
          onPress={() => setNewCode(NEW_QR)}
        />
        <IconChoice
          columns={3}
          icon="barcode-outline"
          label="Barcode"
          onPress={() => setNewCode(NEW_BARCODE)}
        />
        <IconChoice
          columns={3}
          icon="albums-outline"
          label="From Library"
          onPress={() => setPicking(true)}
        />
      </TileGrid>
      <CodeEditSheet
        visible={newCode !== null}
        code={newCode}
        onDone={addCode}
        onClose={() => setNewCode(null)}
      />
      <CodePickerSheet visible={isPicking} onPick={addCode} onClose={() => setPicking(false)} />
    </>
  );
}
