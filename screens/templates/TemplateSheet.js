import { useCallback } from 'react';
import Sheet from '../../components/Sheet';
import TemplateBrowser from './TemplateBrowser';

/** The QR Editor's picker, which offers only templates that hold a QR code. */
export default function TemplateSheet({ visible, onPick, onClose }) {
  const pick = useCallback(({ id }) => onPick(id), [onPick]);
  return (
    <Sheet tall scroll={false} title="Choose a template" visible={visible} onClose={onClose}>
      <TemplateBrowser onlyWithQr onPress={pick} />
    </Sheet>
  );
}
