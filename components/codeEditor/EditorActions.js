import Button from '../Button';

export default function EditorActions({ disabled, onExport, onSave }) {
  return (
    <>
      <Button
        grow
        variant="tinted"
        icon="share-outline"
        title="Export"
        disabled={disabled}
        onPress={onExport}
      />
      <Button grow icon="checkmark" title="Save" disabled={disabled} onPress={onSave} />
    </>
  );
}
