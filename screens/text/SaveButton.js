import { Keyboard } from 'react-native';
import Button from '../../components/Button';

export default function SaveButton({ title, isSaved, text, onSave }) {
  function save() {
    Keyboard.dismiss();
    return onSave();
  }
  return (
    <Button
      title={isSaved ? 'Saved' : title}
      icon={isSaved ? 'checkmark' : 'bookmark-outline'}
      disabled={isSaved || text.trim() === ''}
      grow
      onPress={save}
    />
  );
}
