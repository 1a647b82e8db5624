import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CodeCamera from '../../components/CodeCamera';
import Page from '../../components/Page';
import { SPACE } from '../../constants/layout';
import { addToInventory } from '../../stores/addToInventory';
import { inventory } from '../../stores/inventory';
import { hideToast, showToast } from '../../stores/overlays';
import ItemCard from './ItemCard';
import ItemSheet from './ItemSheet';
import QrHint from './QrHint';

/** The camera stays open and counts each barcode. The last item counted is shown below it. */
export default function StockScanScreen() {
  const [lastId, setLastId] = useState(null);
  const [isEditing, setEditing] = useState(false);
  const [qrSightings, setQrSightings] = useState(0);
  const last = inventory.useOne(lastId);

  // Packaging often has a QR code beside its barcode, and that is not a second product.
  const forBarcodes = (handle) => (code) => {
    if (code.format !== 'qr') return handle(code);
    setQrSightings((count) => count + 1);
    return false;
  };

  const count = (code) => setLastId(addToInventory(code).id);

  const offerRepeat = (code) =>
    showToast({
      title: 'Just counted',
      detail: code.text,
      tone: 'warning',
      action: { label: '+1', onPress: () => count(code) },
    });

  function edit() {
    hideToast();
    setEditing(true);
  }

  const footer = (
    <View style={styles.last}>
      {last ? (
        <ItemCard item={last} onPress={edit} />
      ) : (
        <AppText variant="value" tone="muted" centered>
          Point at a barcode to add one to its count.
        </AppText>
      )}
    </View>
  );

  return (
    <Page title="Scan stock" scroll={false} footer={footer}>
      <CodeCamera
        paused={isEditing}
        onCode={forBarcodes(count)}
        onRepeat={forBarcodes(offerRepeat)}
      >
        {qrSightings > 0 ? <QrHint key={qrSightings} /> : null}
      </CodeCamera>
      {isEditing && last ? <ItemSheet item={last} onClose={() => setEditing(false)} /> : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  last: { flex: 1, minHeight: 56, justifyContent: 'center', marginVertical: -SPACE.xs },
});
