import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Sheet from '../../components/Sheet';
import { confirmDiscard } from '../../hooks/useLeaveGuard';
import { inventory } from '../../stores/inventory';
import { saveItem } from '../../stores/inventoryActions';
import { barcodeHint, formValuesOf, itemFormSchema } from '../../utils/inventory/itemForm';

/** Edits `item`, which is `{}` for a new one. Mount it only while it is open. */
export default function ItemSheet({ item, onDelete, onClose }) {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: formValuesOf(item),
    resolver: zodResolver(itemFormSchema(item, inventory.all())),
  });
  const barcode = useWatch({ control, name: 'barcode' });

  const save = handleSubmit(async (fields) => {
    saveItem({ ...item, ...fields });
    onClose();
    await inventory.flush();
  });

  async function close() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {item.id && onDelete ? (
        <Button title="Delete" variant="tinted" tone="danger" grow onPress={() => onDelete(item)} />
      ) : null}
      <Button title="Save" grow onPress={save} />
    </>
  );

  return (
    <Sheet visible title={item.id ? 'Edit item' : 'New item'} footer={footer} onClose={close}>
      <FormField control={control} name="name" label="Name" />
      <FormField
        control={control}
        name="barcode"
        label="Barcode"
        hint={barcodeHint(barcode, item)}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="quantity"
        label="Quantity"
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField control={control} name="location" label="Location" />
    </Sheet>
  );
}
