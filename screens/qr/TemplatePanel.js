import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Inline from '../../components/Inline';

export default function TemplatePanel({ template, onChoose, onRemove, onOpenDesigner }) {
  if (!template) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title="No template"
        hint="A template sets your code in a ready-made design."
        action={{ title: 'Choose a template', onPress: onChoose }}
      />
    );
  }
  const isAnimated = template.canvas.frames > 1;
  return (
    <Card
      icon="sparkles-outline"
      title={template.name}
      action={isAnimated ? <Badge tone="purple" icon="play" label="Animated" /> : null}
    >
      <Inline>
        <Button grow compact variant="neutral" title="Change" onPress={onChoose} />
        <Button grow compact variant="neutral" title="Remove" onPress={onRemove} />
      </Inline>
      <Button
        variant="tinted"
        icon="color-wand-outline"
        title="Open in Designer"
        onPress={onOpenDesigner}
      />
      <AppText variant="caption" tone="muted">
        The Designer changes the design’s words, stickers and layout. Your code is saved to the
        Library first.
      </AppText>
    </Card>
  );
}
