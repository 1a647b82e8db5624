import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { changeQuantity } from '../../stores/inventoryActions';
import { nameOf } from '../../utils/inventory/itemForm';

export default function QuantityStepper({ item }) {
  const name = nameOf(item);
  return (
    <>
      <IconButton
        icon="remove-circle-outline"
        size={26}
        tone="accent"
        label={`One fewer ${name}`}
        disabled={item.quantity === 0}
        repeatable
        onPress={() => changeQuantity(item.id, -1)}
      />
      <AppText
        variant="rowTitle"
        centered
        aria-label={`${item.quantity} in stock`}
        style={styles.quantity}
      >
        {item.quantity}
      </AppText>
      <IconButton
        icon="add-circle"
        size={26}
        tone="accent"
        label={`One more ${name}`}
        repeatable
        onPress={() => changeQuantity(item.id, 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({ quantity: { minWidth: 24, fontVariant: ['tabular-nums'] } });
