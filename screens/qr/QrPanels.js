import { levelOf } from '../../utils/codes/qrCapacity';
import LockedCard from './LockedCard';
import QrColorsCard from './QrColorsCard';
import QrForm from './QrForm';
import QrLayoutCard from './QrLayoutCard';
import QrShapesCard from './QrShapesCard';

/** The open panel of a draft from `useQrDraft`. */
export default function QrPanels({ draft: { panel, content, style, changeStyle } }) {
  if (panel === 'content') {
    return content.locked ? <LockedCard content={content} /> : <QrForm content={content} />;
  }
  // Each card takes only its own values, so that it is not drawn again for another's.
  const { fg, gradient, bg, transparentBg, eyeColor, moduleShape, eyeShape, logoUri, margin } =
    style;
  return (
    <>
      <QrColorsCard {...{ fg, gradient, bg, transparentBg, eyeColor }} onChange={changeStyle} />
      <QrShapesCard {...{ moduleShape, eyeShape }} onChange={changeStyle} />
      <QrLayoutCard {...{ logoUri, margin }} level={levelOf(style)} onChange={changeStyle} />
    </>
  );
}
