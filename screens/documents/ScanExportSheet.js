import { useState } from 'react';
import Button from '../../components/Button';
import Segmented from '../../components/Segmented';
import Sheet from '../../components/Sheet';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import { PAPERS } from '../../constants/export';
import { canSaveToPhotos, saveToFiles, saveToPhotos } from '../../stores/deliver';
import { formatDate, today } from '../../utils/calendarDates';
import { countOf } from '../../utils/words';
import { useScanExport } from './useScanExport';

const OUTPUTS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'images', label: 'Images' },
  { value: 'text', label: 'Text' },
];
const HINTS = {
  images: 'One JPEG for each page.',
  text: 'Reads printed Latin-script text, to edit, share or keep as a note.',
};
const PAGE_SIZES = Object.entries(PAPERS).map(([value, { label }]) => ({ value, label }));

export default function ScanExportSheet({ scan, visible, onClose }) {
  const [output, setOutput] = useState('pdf');
  const [typedName, setTypedName] = useState('');
  const [pageSize, setPageSize] = useState('a4');
  const [withText, setWithText] = useState(true);
  const defaultName = `Scan ${formatDate(today())}`;
  const { asPdf, asImages, asText } = useScanExport(scan, typedName.trim() || defaultName, onClose);

  const buttons = {
    pdf: <Button grow title="Create PDF" onPress={() => asPdf({ pageSize, withText })} />,
    images: (
      <>
        {canSaveToPhotos ? (
          <Button
            grow
            variant="neutral"
            title="Save to Photos"
            onPress={() => asImages(saveToPhotos)}
          />
        ) : null}
        <Button grow title="Save to files" onPress={() => asImages(saveToFiles)} />
      </>
    ),
    text: <Button grow title="Recognise text" onPress={asText} />,
  };

  return (
    <Sheet
      visible={visible}
      title="Export scan"
      subtitle={countOf(scan.pages.length, 'page')}
      onClose={onClose}
      footer={buttons[output]}
    >
      <Segmented
        label="Export as"
        hint={HINTS[output]}
        options={OUTPUTS}
        value={output}
        onChange={setOutput}
      />
      {output === 'text' ? null : (
        <TextField
          label="Name"
          placeholder={defaultName}
          value={typedName}
          onChangeText={setTypedName}
        />
      )}
      {output === 'pdf' ? (
        <>
          <Segmented
            label="Page size"
            options={PAGE_SIZES}
            value={pageSize}
            onChange={setPageSize}
          />
          <SwitchRow
            title="Searchable text"
            description="Recognises printed Latin-script text, so it can be found and copied"
            value={withText}
            onChange={setWithText}
          />
        </>
      ) : null}
    </Sheet>
  );
}
