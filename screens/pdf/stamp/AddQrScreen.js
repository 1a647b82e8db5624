import { useState } from 'react';
import Button from '../../../components/Button';
import CodePickerSheet from '../../../components/CodePickerSheet';
import { usePickImages } from '../../../hooks/usePickImages';
import { codeScene } from '../../../utils/codes/codeScene';
import OnePdfTool from '../parts/OnePdfTool';
import StampEditor from './StampEditor';

function CodeStamper(props) {
  const [scene, setScene] = useState();
  const [isChoosing, setChoosing] = useState(false);

  async function take(code) {
    setScene(await codeScene(code));
    setChoosing(false);
  }

  const chooser = {
    title: scene ? 'Change code' : 'Choose a code',
    onPress: () => setChoosing(true),
  };
  return (
    <StampEditor scene={scene} chooser={chooser} change="with code" {...props}>
      <CodePickerSheet visible={isChoosing} onPick={take} onClose={() => setChoosing(false)} />
    </StampEditor>
  );
}

export default function AddQrScreen() {
  const pickImages = usePickImages();

  async function pickImage(setSource) {
    const [image] = await pickImages();
    if (image)
      setSource({ name: 'Image', pageCount: 1, picture: { ...image, location: image.uri } });
  }

  return (
    <OnePdfTool
      title="Add QR"
      icon="qr-code-outline"
      hint="Put a code from your Library on a page of a PDF, or on an image."
      toChange
      Tool={CodeStamper}
      otherSource={(setSource) => (
        <Button variant="plain" title="Use an image" onPress={() => pickImage(setSource)} />
      )}
    />
  );
}
