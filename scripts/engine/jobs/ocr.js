import { recognize } from '../../../services/textRecognizer/textRecognizer';
import { plainText } from '../../../utils/text/plainText';

export default async function ocr({ image }) {
  return plainText(await recognize(image));
}
