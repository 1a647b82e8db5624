import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import { STAMP } from '../../../constants/pdf';
import { choose } from '../../../stores/overlays';
import { POSITIONS, placementOf, sentTo } from '../../../utils/pdf/placement';

const CHOICES = Object.entries(POSITIONS).map(([label, value]) => ({
  label,
  value,
  variant: 'tinted',
}));

/** Buttons that do what dragging does. They rest until the stamp has a `region` on a `page`. */
export default function StampTools({ region, page, onChange }) {
  const widen = (by) => onChange({ ...placementOf(region), width: region.width + by });

  async function position() {
    const choice = await choose({ title: 'Position', options: CHOICES });
    if (choice) onChange(sentTo(choice, region, page));
  }

  const shared = { variant: 'filled', disabled: !region };
  return (
    <Inline gap={6}>
      <IconButton
        icon="remove"
        label="Smaller"
        repeatable
        onPress={() => widen(-STAMP.widthStep)}
        {...shared}
      />
      <IconButton
        icon="add"
        label="Larger"
        repeatable
        onPress={() => widen(STAMP.widthStep)}
        {...shared}
      />
      <IconButton icon="move" label="Position" onPress={position} {...shared} />
    </Inline>
  );
}
