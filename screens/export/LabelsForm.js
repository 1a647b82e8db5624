import { useCallback, useMemo, useState } from 'react';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Section from '../../components/Section';
import Segmented from '../../components/Segmented';
import SwitchRow from '../../components/SwitchRow';
import { useLoaded } from '../../hooks/useLoaded';
import { checkLabels, firstPageScene, labelsToPdf } from '../../services/labels/labelSheet';
import { initialLabelValues, labelSchema } from '../../utils/labels/labelForm';
import { pageCountOf } from '../../utils/labels/labelGrid';
import { countOf } from '../../utils/words';
import ExportActions from './ExportActions';
import GridFields from './GridFields';
import NumberField from './NumberField';
import PreviewCard from './PreviewCard';
import { useCheckedExport } from './useCheckedExport';
import { useLiveForm } from './useLiveForm';

const CAPTIONS = [
  { value: 'name', label: 'Name' },
  { value: 'content', label: 'Content' },
  { value: 'none', label: 'None' },
];

const summaryOf = (sheet, codeCount) =>
  `${countOf(sheet.copies * codeCount, 'label')} on ${countOf(pageCountOf(sheet, codeCount), 'page')}`;

/** The label sheet's settings, for `entries` and the reasons why other codes were `leftOut`. */
export default function LabelsForm({ entries, leftOut }) {
  const codeCount = entries.length;
  const [initial] = useState(() => initialLabelValues(codeCount));
  const form = useLiveForm((values) => labelSchema(values, codeCount), initial);
  const { control, values, parsed: sheet, change } = form;
  const page = useLoaded(
    useCallback(() => sheet && firstPageScene(entries, sheet), [entries, sheet]),
  );
  const check = useMemo(
    () => sheet && ((task) => checkLabels(entries, sheet, task)),
    [entries, sheet],
  );
  const { exportTo, ...verdicts } = useCheckedExport({
    check,
    render: (task) => labelsToPdf(entries, sheet, task),
  });
  const firstName = codeCount === 1 && entries[0].item.name;
  const name = firstName ? `${firstName} labels` : 'Labels';

  return (
    <Page
      title="Label sheet"
      footer={<ExportActions format="pdf" {...{ name, exportTo }} disabled={!sheet} />}
    >
      <PreviewCard
        scene={page.value}
        summary={sheet ? summaryOf(sheet, codeCount) : 'Check the numbers below'}
        hasCodes={Boolean(sheet)}
        isTall
        {...verdicts}
      />
      {page.error ? <Notice tone="danger" message={page.error.message} /> : null}
      {leftOut.length > 0 ? (
        <Notice
          tone="warning"
          title={`${countOf(leftOut.length, 'code')} left out`}
          message={leftOut.join('\n')}
        />
      ) : null}
      <GridFields form={form} codeCount={codeCount} />
      <Card>
        <NumberField
          control={control}
          name="copies"
          label={codeCount === 1 ? 'Copies' : 'Copies of each'}
        />
        <NumberField
          control={control}
          name="skip"
          label="Labels already used"
          hint="The first page starts after them. Print at 100%, not “fit to page”."
        />
        <Segmented
          label="Caption"
          hint={values.caption === 'name' ? 'A code with no name shows its content.' : undefined}
          options={CAPTIONS}
          value={values.caption}
          onChange={(caption) => change({ caption })}
        />
      </Card>
      <Section>
        <SwitchRow
          title="Cutting lines"
          description="For printing on plain paper."
          value={values.hasOutlines}
          onChange={(hasOutlines) => change({ hasOutlines })}
        />
      </Section>
    </Page>
  );
}
