import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Inline from '../../components/Inline';
import { CANVAS_PRESETS } from '../../constants/designer';
import { customSizeSchema } from '../../utils/canvas/designForms';

export default function CustomSizeForm({ initial = CANVAS_PRESETS[0], action, onSubmit }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customSizeSchema),
    defaultValues: { width: String(initial.width), height: String(initial.height) },
  });
  const field = { control, inputMode: 'numeric', selectTextOnFocus: true, style: styles.field };
  return (
    <>
      <Inline align="flex-start">
        <FormField {...field} name="width" label="Width (px)" />
        <FormField {...field} name="height" label="Height (px)" />
      </Inline>
      <Button title={action} onPress={handleSubmit((size) => onSubmit(size))} />
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
