import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import Button from '../../../components/Button';
import { signatures } from '../../../stores/signatures';
import { signatureScene } from '../../../utils/signatures/strokes';
import SignatureCard from '../../signatures/SignatureCard';
import ListSheet from '../parts/ListSheet';
import OnePdfTool from '../parts/OnePdfTool';
import StampEditor from './StampEditor';

function Signer(props) {
  const router = useRouter();
  const saved = signatures.useAll();
  const [chosenId, setChosenId] = useState();
  const [isChoosing, setChoosing] = useState(false);
  // With none chosen the newest is used, so one just drawn appears on the page.
  const signature = saved.find(({ id }) => id === chosenId) ?? saved[0];
  const scene = useMemo(() => signature && signatureScene(signature.strokes), [signature]);

  function take(id) {
    setChosenId(id);
    setChoosing(false);
  }

  function drawNew() {
    take(undefined);
    router.push('/signature-pad');
  }

  const chooser = signature
    ? { title: 'Signatures', onPress: () => setChoosing(true) }
    : { title: 'Draw a signature', onPress: drawNew };
  return (
    <StampEditor scene={scene} chooser={chooser} change="signed" {...props}>
      <ListSheet
        visible={isChoosing}
        title="Choose a signature"
        data={saved}
        renderItem={(item) => <SignatureCard signature={item} onPress={() => take(item.id)} />}
        footer={
          <Button grow variant="tinted" icon="add" title="Draw a signature" onPress={drawNew} />
        }
        onClose={() => setChoosing(false)}
      />
    </StampEditor>
  );
}

export default function SignScreen() {
  const hint = 'Place your signature on a page. The original stays as it is.';
  return <OnePdfTool title="Sign" icon="pencil-outline" hint={hint} toChange Tool={Signer} />;
}
