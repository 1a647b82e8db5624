import { useCallback, useDeferredValue } from 'react';
import { useFieldArray } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import { MAX_INVOICE_LINES } from '../../constants/invoices';
import { showUndoToast } from '../../stores/overlays';
import { BLANK_LINE } from '../../utils/invoices/invoiceForm';
import LineFields from './LineFields';

const FIRST_DRAWN = 3;

export default function LinesCard({ form }) {
  const { control, getValues } = form;
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lines' });
  // A long draft opens at once, and its later lines follow.
  const drawn = useDeferredValue(Infinity, FIRST_DRAWN);

  const removeLine = useCallback(
    (index) => {
      const line = getValues(`lines.${index}`);
      remove(index);
      showUndoToast('Line removed', () => insert(index, line, { shouldFocus: false }), line.desc);
    },
    [getValues, insert, remove],
  );

  return (
    <Card title="Items" icon="list-outline">
      {fields.slice(0, drawn).map((field, index) => (
        <LineFields
          key={field.id}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? removeLine : null}
        />
      ))}
      {fields.length < MAX_INVOICE_LINES ? (
        <Button variant="dashed" icon="add" title="Add line" onPress={() => append(BLANK_LINE)} />
      ) : (
        <Notice message={`An invoice holds at most ${MAX_INVOICE_LINES} lines.`} />
      )}
    </Card>
  );
}
