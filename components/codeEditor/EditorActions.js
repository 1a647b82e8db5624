import { memo } from 'react';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';
import Button from '../Button';

const Action = memo(Button);

export default function EditorActions({ disabled, onExport, onSave }) {
  return (
    <>
      <Action
        grow
        variant="tinted"
        icon="share-outline"
        title="Export"
        disabled={disabled}
        onPress={useSteadyHandler(onExport)}
      />
      <Action
        grow
        icon="checkmark"
        title="Save"
        disabled={disabled}
        onPress={useSteadyHandler(onSave)}
      />
    </>
  );
}
