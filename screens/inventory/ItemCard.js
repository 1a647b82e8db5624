import ListCard from '../../components/ListCard';
import { nameOf } from '../../utils/inventory/itemForm';
import QuantityStepper from './QuantityStepper';

export default function ItemCard({ item, onPress }) {
  const caption = [item.name ? item.barcode : 'Tap to name it', item.location]
    .filter(Boolean)
    .join('\n');
  return (
    <ListCard
      title={nameOf(item)}
      titleLines={2}
      caption={caption}
      trailing={<QuantityStepper item={item} />}
      onPress={onPress}
    />
  );
}
