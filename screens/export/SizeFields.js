import Notice from '../../components/Notice';
import Segmented from '../../components/Segmented';
import { EXPORT_SIZE, PAPERS } from '../../constants/export';
import { isOnPaper, pageChanges, unitChanges } from '../../utils/export/exportForm';
import NumberField from './NumberField';

const PAGES = [
  { value: 'fit', label: 'Fitted' },
  ...Object.entries(PAPERS).map(([value, { label }]) => ({ value, label })),
];

const UNITS = [
  { value: 'mm', label: 'Millimetres' },
  { value: 'in', label: 'Inches' },
];

const PRESETS = EXPORT_SIZE.presets.map(String).map((size) => ({ value: size, label: size }));

/** The size in pixels, or for a PDF its page and the size on paper. */
export default function SizeFields({
  subject,
  scene,
  form: { control, values, change },
  estimate,
}) {
  const pageField = (
    <Segmented
      label="Page"
      options={PAGES}
      value={values.page}
      onChange={(page) => change(pageChanges(subject, scene, values, page))}
    />
  );
  if (isOnPaper(values)) {
    return (
      <>
        {pageField}
        <NumberField
          key="printSize"
          control={control}
          name="printSize"
          label="Printed size"
          unit={values.unit}
          hint="The long side. Print at 100%, not “fit to page”."
        />
        <Segmented
          label="Unit"
          options={UNITS}
          value={values.unit}
          onChange={(unit) => change(unitChanges(values, unit))}
        />
      </>
    );
  }
  return (
    <>
      {values.format === 'pdf' ? pageField : null}
      <Segmented
        label="Size"
        options={PRESETS}
        value={values.size}
        onChange={(size) => change({ size })}
      />
      <NumberField key="size" control={control} name="size" label="Long side" unit="px" />
      {estimate ? <Notice icon="time-outline" message={estimate} /> : null}
    </>
  );
}
