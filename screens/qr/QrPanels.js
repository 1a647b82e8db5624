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
  return (
    <>
      <QrColorsCard style={style} onChange={changeStyle} />
      <QrShapesCard style={style} onChange={changeStyle} />
      <QrLayoutCard style={style} onChange={changeStyle} />
    </>
  );
}
