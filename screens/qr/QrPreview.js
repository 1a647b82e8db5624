import Button from '../../components/Button';
import LivePreview from '../../components/codeEditor/LivePreview';
import Segmented from '../../components/Segmented';

const PANELS = [
  { value: 'content', label: 'Content' },
  { value: 'style', label: 'Style' },
];

/** A draft's pinned preview, the level that would mend an overflow, and the choice of panel. */
export default function QrPreview({ draft, morePanels = [], onPanel = draft.setPanel }) {
  const level = draft.overflow?.level;
  const mend = level ? (
    <Button
      compact
      variant="tinted"
      title={`Use level ${level}`}
      onPress={() => draft.changeStyle({ ecLevel: level })}
    />
  ) : null;
  return (
    <LivePreview preview={draft.preview} action={mend}>
      <Segmented options={[...PANELS, ...morePanels]} value={draft.panel} onChange={onPanel} />
    </LivePreview>
  );
}
