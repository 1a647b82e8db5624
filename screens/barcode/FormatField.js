import { useState } from 'react';
import OptionTiles from '../../components/codeEditor/OptionTiles';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { BARCODE_FORMATS, CODE_FORMATS } from '../../utils/codes/formats';

const optionsWhere = (test) =>
  BARCODE_FORMATS.filter((value) => test(CODE_FORMATS[value])).map((value) => ({
    value,
    label: CODE_FORMATS[value].label,
    caption: CODE_FORMATS[value].usedFor,
  }));

const GROUPS = {
  Products: optionsWhere(({ isGtin }) => isGtin),
  'Labels and logistics': optionsWhere(({ isGtin, isLinear }) => isLinear && !isGtin),
  'Two-dimensional': optionsWhere(({ isLinear }) => !isLinear),
};

export default function FormatField({ value, onChange }) {
  const [isOpen, setOpen] = useState(false);

  function choose(format) {
    setOpen(false);
    onChange(format);
  }

  return (
    <>
      <Row
        icon="barcode-outline"
        tone="indigo"
        title="Format"
        description={CODE_FORMATS[value].usedFor}
        value={CODE_FORMATS[value].label}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="Format" onClose={() => setOpen(false)}>
        {Object.entries(GROUPS).map(([label, options]) => (
          <OptionTiles
            key={label}
            label={label}
            columns={2}
            options={options}
            value={value}
            onChange={choose}
          />
        ))}
      </Sheet>
    </>
  );
}
