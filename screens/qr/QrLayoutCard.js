import { memo } from 'react';
import Card from '../../components/Card';
import LogoField from '../../components/LogoField';
import Segmented from '../../components/Segmented';
import SliderField from '../../components/SliderField';
import { EC_LEVELS, LOGO_PIXELS, MAX_MARGIN } from '../../constants/codes';
import { usePickImages } from '../../hooks/usePickImages';
import { squareLogo } from '../../services/images/squareLogo';
import { countOf } from '../../utils/words';

export default memo(function QrLayoutCard({ logoUri, margin, level, onChange }) {
  const pickImages = usePickImages();
  const levels = Object.entries(EC_LEVELS).map(([value, caption]) => ({
    value,
    label: value,
    caption,
    disabled: Boolean(logoUri) && value !== level,
  }));

  async function pickLogo() {
    const [image] = await pickImages({ maxSide: LOGO_PIXELS });
    if (image) onChange({ logoUri: await squareLogo(image) });
  }

  return (
    <Card icon="options-outline" title="Logo and layout">
      <LogoField
        location={logoUri}
        onPick={pickLogo}
        onRemove={() => onChange({ logoUri: null })}
      />
      <SliderField
        label="Margin"
        value={margin}
        min={0}
        max={MAX_MARGIN}
        format={(modules) => countOf(modules, 'module')}
        onChange={(modules) => onChange({ margin: modules })}
      />
      <Segmented
        label="Error correction"
        hint={
          logoUri
            ? 'A logo hides part of the code, so the level stays at H.'
            : 'The share of damage that a code survives. Higher levels make it denser.'
        }
        options={levels}
        value={level}
        onChange={(ecLevel) => !logoUri && onChange({ ecLevel })}
      />
    </Card>
  );
});
