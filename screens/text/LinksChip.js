import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import Chip from '../../components/Chip';
import Sheet from '../../components/Sheet';
import { MAX_LINKS } from '../../constants/text';
import { findLinks } from '../../utils/text/findLinks';
import { countOf } from '../../utils/words';
import FoundLink from './FoundLink';

/** Offers the text's links, email addresses and phone numbers, when it has any. */
export default function LinksChip({ text }) {
  const [isOpen, setOpen] = useState(false);
  const settledText = useDeferredValue(text);
  const links = useMemo(() => findLinks(settledText), [settledText]);
  if (links.length === 0) return null;

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Chip label={countOf(links.length, 'link')} icon="link-outline" onPress={open} />
      <Sheet
        visible={isOpen}
        title="Found in the text"
        subtitle={
          links.length > MAX_LINKS
            ? `The first ${MAX_LINKS} are shown`
            : 'Check the spelling before you use one'
        }
        onClose={() => setOpen(false)}
      >
        {links.slice(0, MAX_LINKS).map((link) => (
          <FoundLink key={link.payload} {...link} onLeave={() => setOpen(false)} />
        ))}
      </Sheet>
    </>
  );
}
