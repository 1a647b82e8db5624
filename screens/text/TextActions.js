import IconButton from '../../components/IconButton';
import { MAX_SHARED_TEXT_LENGTH } from '../../constants/text';
import { tempFile } from '../../services/files/media';
import { copyText, shareFile, shareText } from '../../stores/deliver';

const share = async (text) =>
  text.length > MAX_SHARED_TEXT_LENGTH
    ? shareFile(await tempFile('Text.txt', text))
    : shareText(text);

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
        onPress={() => share(text)}
      />
    </>
  );
}
