import IconButton from '../../components/IconButton';
import { copyText, shareText } from '../../stores/deliver';

export default function TextActions({ text }) {
  const disabled = text.trim() === '';
  return (
    <>
      <IconButton
        icon="copy-outline"
        label="Copy"
        disabled={disabled}
        onPress={() => copyText(text)}
      />
      <IconButton
        icon="share-outline"
        label="Share"
        disabled={disabled}
        onPress={() => shareText(text)}
      />
    </>
  );
}
