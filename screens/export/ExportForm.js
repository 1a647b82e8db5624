import { useMemo, useState } from 'react';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import Page from '../../components/Page';
import Section from '../../components/Section';
import Segmented from '../../components/Segmented';
import SliderField from '../../components/SliderField';
import SwitchRow from '../../components/SwitchRow';
import { JPEG_QUALITY } from '../../constants/export';
import { checkExport } from '../../services/export/checkExport';
import { renderExport } from '../../services/export/renderExport';
import { settings } from '../../stores/settings';
import {
  exportSchema,
  formatChanges,
  formatsOf,
  initialValues,
} from '../../utils/export/exportForm';
import { EXPORT_FORMATS, GIF_NEEDS_MOTION, canExportAs } from '../../utils/export/exportFormats';
import { safeFileName } from '../../utils/export/fileNames';
import { gifEstimate } from '../../utils/export/preview';
import ExportActions from './ExportActions';
import ExportPreview from './ExportPreview';
import SizeFields from './SizeFields';
import { useCaptureStage } from './useCaptureStage';
import { useCheckedExport } from './useCheckedExport';
import { useLiveForm } from './useLiveForm';

function FormatField({ subject, form: { values, change } }) {
  const options = formatsOf(subject).map((value) => ({
    value,
    label: EXPORT_FORMATS[value].label,
    disabled: !canExportAs(subject, value),
  }));
  const { hint, isAnimated } = EXPORT_FORMATS[values.format];
  const notes = [
    hint,
    options.some(({ disabled }) => disabled) && GIF_NEEDS_MOTION,
    subject.frames > 1 && !isAnimated && 'It holds the first frame only.',
  ];
  return (
    <Segmented
      label="Format"
      hint={notes.filter(Boolean).join(' ')}
      options={options}
      value={values.format}
      onChange={(format) => change(formatChanges(subject, values, format))}
    />
  );
}

/** The Export sheet, once the subject's first `scene` is drawn. */
export default function ExportForm({ subject, scene }) {
  const [initial] = useState(() => initialValues(subject, scene, settings.get().exportFormat));
  const form = useLiveForm((values) => exportSchema(values, scene), initial);
  const { control, values, parsed: options, change } = form;
  const { stage, capture } = useCaptureStage();
  const check = useMemo(
    () => options && ((task) => checkExport(subject, options, task)),
    [subject, options],
  );
  const { exportTo, ...verdicts } = useCheckedExport({
    check,
    render: (task) => renderExport(subject, { ...options, capture }, task),
    onFix: change,
  });
  const { format, name } = values;
  const { extension, canBeTransparent } = EXPORT_FORMATS[format];

  return (
    <>
      {stage}
      <Page
        modal
        title="Export"
        footer={<ExportActions {...{ format, name, exportTo }} disabled={!options} />}
      >
        <ExportPreview {...{ subject, scene, options }} {...verdicts} onFix={change} />
        <Card>
          <FormatField subject={subject} form={form} />
          <SizeFields
            subject={subject}
            scene={scene}
            form={form}
            estimate={options && gifEstimate(scene, options, subject)}
          />
          {format === 'jpeg' ? (
            <SliderField
              label="JPEG quality"
              value={values.jpegQuality}
              min={JPEG_QUALITY.min}
              max={JPEG_QUALITY.max}
              step={5}
              format={(quality) => `${quality}%`}
              onChange={(jpegQuality) => change({ jpegQuality })}
            />
          ) : null}
        </Card>
        {canBeTransparent ? (
          <Section>
            <SwitchRow
              title="Transparent background"
              value={values.transparent}
              onChange={(transparent) => change({ transparent })}
            />
          </Section>
        ) : null}
        <Card>
          <FormField
            control={control}
            name="name"
            label="File name"
            hint={`Saves as ${safeFileName(name, extension)}`}
            autoCorrect={false}
            enterKeyHint="done"
          />
        </Card>
      </Page>
    </>
  );
}
