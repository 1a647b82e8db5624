import { useController } from 'react-hook-form';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import Labelled from '../../components/Labelled';
import { PAYMENT_TERMS_DAYS } from '../../constants/invoices';
import { addDays, daysBetween } from '../../utils/calendarDates';
import DateInput from './DateInput';

const TERMS = PAYMENT_TERMS_DAYS.map((days) => ({
  value: days,
  label: days === 0 ? 'On receipt' : `${days} days`,
}));

export default function DatesCard({ form: { control, setValue } }) {
  const issued = useController({ control, name: 'issueDate' }).field.value;
  const due = useController({ control, name: 'dueDate' });
  const term = daysBetween(issued, due.field.value);
  const set = (name, date) => setValue(name, date, { shouldDirty: true, shouldValidate: true });

  function moveIssueDate(date) {
    set('issueDate', date);
    set('dueDate', addDays(date, Math.max(0, term)));
  }

  return (
    <Card title="Dates" icon="calendar-outline">
      <Labelled
        label="Issue date"
        aside={<DateInput label="Issue date" value={issued} onChange={moveIssueDate} />}
      />
      <Labelled
        label="Due date"
        error={due.fieldState.error?.message}
        aside={
          <DateInput
            label="Due date"
            value={due.field.value}
            onChange={(date) => set('dueDate', date)}
          />
        }
      />
      <ChipGroup
        scroll
        options={TERMS}
        value={term}
        onChange={(days) => set('dueDate', addDays(issued, days))}
      />
    </Card>
  );
}
