import { useCallback } from 'react';
import Sheet from '../../components/Sheet';
import TemplateBrowser from './TemplateBrowser';

/** Picks a template's id, from all of them or `onlyWithQr`. */
export default function TemplateSheet({ visible, onlyWithQr, onPick, onClose }) {
  const pick = useCallback(({ id }) => onPick(id), [onPick]);
  return (
    <Sheet tall scroll={false} title="Choose a template" visible={visible} onClose={onClose}>
      <TemplateBrowser onlyWithQr={onlyWithQr} onPress={pick} />
    </Sheet>
  );
}
