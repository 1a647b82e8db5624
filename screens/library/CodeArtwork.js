import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Card from '../../components/Card';
import CodePreview from '../../components/CodePreview';
import SceneView from '../../components/SceneView';
import { useLoaded } from '../../hooks/useLoaded';
import { subjectOfCode } from '../../stores/subjectOfCode';

const LONG_SIDE = 240;
const PAGE_AND_CARD_PADDING = 64;

/** The code, large enough to be scanned from the screen, inside its template if it has one. */
export default function CodeArtwork({ code }) {
  const wide = Math.min(useWindowDimensions().width - PAGE_AND_CARD_PADDING, 360);
  const { value: design } = useLoaded(
    useCallback(async () => code.templateId && (await subjectOfCode(code)).sceneAt(0), [code]),
  );
  const size = code.kind === 'qr' ? { width: LONG_SIDE } : { width: wide, height: wide / 2 };
  return (
    <Card role="img" aria-label="The code" style={styles.card}>
      {design ? (
        <SceneView scene={design} width={wide} height={wide} />
      ) : (
        <CodePreview code={code} {...size} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
