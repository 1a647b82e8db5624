import Button from '../../components/Button';
import { keepScan } from '../../stores/codeActions';
import { codes } from '../../stores/codes';
import { copyText } from '../../stores/deliver';
import { showToast } from '../../stores/overlays';
import { scanOf } from '../../stores/scanOf';
import { countOf } from '../../utils/words';

/** Copy all and Save all, for a list of `{ format, text }`. */
export default function ScanListActions({ found }) {
  const count = countOf(found.length, 'code');

  async function saveAll() {
    found.forEach((code) => keepScan(scanOf(code).id));
    await codes.flush();
    showToast({ title: 'Saved to the Library', detail: count });
  }

  return (
    <>
      <Button
        title="Copy all"
        icon="copy-outline"
        variant="tinted"
        grow
        onPress={() => copyText(found.map(({ text }) => text).join('\n'), `Copied ${count}`)}
      />
      <Button title="Save all" icon="bookmark-outline" grow onPress={saveAll} />
    </>
  );
}
