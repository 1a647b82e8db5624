import { useRouter } from 'expo-router';
import { seedEditor } from '../stores/editorSeed';

/** Gives `openEditor({ format, payload })`, which starts a new code from that content. */
export function useOpenEditor() {
  const router = useRouter();
  return (code) =>
    router.push({
      pathname: code.format === 'qr' ? '/qr-editor' : '/barcode-editor',
      params: { seed: seedEditor(code) },
    });
}
