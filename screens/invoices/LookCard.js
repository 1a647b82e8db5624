import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CodePickerSheet from '../../components/CodePickerSheet';
import ColorField from '../../components/ColorField';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import SceneView from '../../components/SceneView';
import Segmented from '../../components/Segmented';
import { INVOICE_LAYOUT_LABELS } from '../../constants/invoices';
import { codes } from '../../stores/codes';
import { codeSnapshot } from '../../stores/invoiceActions';
import { titleOf } from '../../utils/library/filters';

const LAYOUTS = Object.entries(INVOICE_LAYOUT_LABELS).map(([value, label]) => ({ value, label }));

export default function LookCard({ form: { control, setValue } }) {
  const [layout, accent, codeItemId, snapshot] = useWatch({
    control,
    name: ['layout', 'accent', 'codeItemId', 'snapshot'],
  });
  const item = codes.useOne(codeItemId);
  const [isPicking, setPicking] = useState(false);
  const set = (name, value) => setValue(name, value, { shouldDirty: true });

  async function attach(picked) {
    setPicking(false);
    set('snapshot', { code: picked ? await codeSnapshot(picked) : null });
    set('codeItemId', picked?.id ?? null);
  }

  return (
    <Card title="Look" icon="color-palette-outline">
      <Segmented
        label="Layout"
        options={LAYOUTS}
        value={layout}
        onChange={(name) => set('layout', name)}
      />
      <ColorField label="Accent colour" value={accent} onChange={(hex) => set('accent', hex)} />
      {snapshot.code ? (
        <Row
          leading={<SceneView scene={snapshot.code} width={56} height={56} />}
          title={item ? titleOf(item) : 'Deleted code'}
          description={item ? 'Printed beside the total' : 'Its picture stays on this invoice'}
          trailing={
            <IconButton
              icon="close"
              tone="muted"
              label="Remove code"
              onPress={() => attach(null)}
            />
          }
        />
      ) : (
        <Button
          variant="dashed"
          icon="qr-code-outline"
          title="Add QR or barcode"
          onPress={() => setPicking(true)}
        />
      )}
      <CodePickerSheet visible={isPicking} onPick={attach} onClose={() => setPicking(false)} />
    </Card>
  );
}
