import { useState } from 'react';
import Page from '../../../components/Page';
import NoPdfYet from './NoPdfYet';
import { useFirstSource, usePdfPicker } from './usePdfPicker';

/**
 * Asks for a PDF, then shows `Tool` with the props `title`, `source` and `onRemove`.
 * `otherSource(setSource)` renders one more way to choose.
 */
export default function OnePdfTool({ title, icon, hint, toChange, Tool, otherSource }) {
  const [source, setSource] = useState(useFirstSource());
  const picker = usePdfPicker({ toChange, onPick: ([picked]) => setSource(picked) });

  if (source) return <Tool title={title} source={source} onRemove={() => setSource(undefined)} />;
  return (
    <Page title={title}>
      <NoPdfYet picker={picker} icon={icon} title="No file chosen" hint={hint}>
        {otherSource?.(setSource)}
      </NoPdfYet>
      {picker.sheet}
    </Page>
  );
}
