import { memo, useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ColorSheet from '../../components/colors/ColorSheet';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { GRADIENTS, MAX_COLOR_LABEL } from '../../constants/swatches';
import { copyText } from '../../stores/deliver';
import { prompt, showUndoToast } from '../../stores/overlays';
import { palette } from '../../stores/palette';
import { saveColor } from '../../stores/paletteActions';
import { rgbText } from '../../utils/colors/sampling';
import ColorChip from './ColorChip';

async function rename({ id, hex, label }) {
  const typed = await prompt({
    title: `Name ${hex}`,
    label: 'Name',
    initial: label ?? '',
    maxLength: MAX_COLOR_LABEL,
  });
  if (typed !== null) palette.update(id, { label: typed || null });
}

const PaletteRow = memo(function PaletteRow({ color }) {
  const { id, hex, label } = color;
  const name = label || hex;
  const actions = [
    ['create-outline', 'Name', () => rename(color)],
    ['copy-outline', 'Copy', () => copyText(hex, `Copied ${hex}`)],
    ['trash-outline', 'Delete', () => showUndoToast('Colour deleted', palette.remove(id), name)],
  ];
  return (
    <Row
      leading={<ColorChip hex={hex} size={40} />}
      title={name}
      description={label ? hex : rgbText(hex)}
      trailing={
        <Inline gap={0}>
          {actions.map(([icon, verb, onPress]) => (
            <IconButton
              key={verb}
              icon={icon}
              size={20}
              tone="muted"
              label={`${verb} ${name}`}
              onPress={onPress}
            />
          ))}
        </Inline>
      }
    />
  );
});

// It stays as it is while the loupe is dragged above it.
export default memo(function PaletteCard() {
  const colors = palette.useAll();
  const [isMixing, setMixing] = useState(false);
  const add = { title: 'Add a colour', icon: 'add', onPress: () => setMixing(true) };

  async function keep(hex) {
    await saveColor(hex);
    setMixing(false);
  }

  return (
    <>
      {colors.length === 0 ? (
        <Card>
          <EmptyState
            icon="color-palette-outline"
            title="Your palette is empty"
            hint="Keep colours for codes and designs."
            action={{ ...add, variant: 'tinted' }}
          />
        </Card>
      ) : (
        <>
          <Section title="Palette">
            {colors.map((color) => (
              <PaletteRow key={color.id} color={color} />
            ))}
          </Section>
          <Button variant="dashed" {...add} />
        </>
      )}
      {isMixing ? (
        <ColorSheet
          title="New colour"
          initial={GRADIENTS[0].from}
          doneLabel="Add to palette"
          onDone={keep}
          onClose={() => setMixing(false)}
        />
      ) : null}
    </>
  );
});
