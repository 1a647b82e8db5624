import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import Notice from '../../../components/Notice';
import { saveToFiles, shareFile } from '../../../stores/deliver';

/** Offers text that is too long for Text Result as a `file`. */
export default function LongTextNotice({ file }) {
  return (
    <Notice
      tone="success"
      title="The text is ready as a file"
      message="It is too long to edit here. To edit part of it, extract fewer pages."
    >
      <Inline>
        <Button
          compact
          grow
          variant="neutral"
          title="Save to files"
          onPress={() => saveToFiles([file])}
        />
        <Button compact grow title="Share" onPress={() => shareFile(file)} />
      </Inline>
    </Notice>
  );
}
