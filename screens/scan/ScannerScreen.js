import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import CodeCamera from '../../components/CodeCamera';
import { recordScan } from '../../stores/codeActions';
import { hideToast, showToast } from '../../stores/overlays';
import { describePayload } from '../../utils/payloads/contentTypes';
import CollectedSheet from './CollectedSheet';
import ScannerOverlay from './ScannerOverlay';
import { useImageSearch } from './useImageSearch';
import { useShowScan } from './useShowScan';

export default function ScannerScreen() {
  const { top } = useSafeAreaInsets();
  const { showNewScan, showScan } = useShowScan();
  const { pickAndScan } = useImageSearch();
  // A list while Keep scanning is on, and null while it is off.
  const [collected, setCollected] = useState(null);
  const [isListOpen, setListOpen] = useState(false);
  const [isPicking, setPicking] = useState(false);

  // Two codes can be seen before the first one's result has covered the camera.
  const isLeaving = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isLeaving.current = false;
    }, []),
  );

  const announce = (code, toast) =>
    showToast({
      ...toast,
      detail: describePayload(code.text),
      action: { label: 'Details', onPress: () => showScan(code) },
    });

  function accept(code) {
    if (collected) {
      recordScan(code);
      setCollected((earlier) => earlier && [...earlier, code]);
      announce(code, { title: 'Scanned' });
    } else if (!isLeaving.current) {
      isLeaving.current = true;
      showNewScan(code);
    }
  }

  async function scanFromImage() {
    setPicking(true);
    await pickAndScan().finally(() => setPicking(false));
  }

  function openList() {
    hideToast();
    setListOpen(true);
  }

  return (
    <View style={styles.screen}>
      <CodeCamera
        top={top}
        paused={isListOpen || isPicking}
        fallback={
          <Button
            title="From image"
            icon="image-outline"
            variant="tinted"
            onPress={scanFromImage}
          />
        }
        onCode={accept}
        onRepeat={(code) => announce(code, { title: 'Already scanned', tone: 'warning' })}
      >
        <ScannerOverlay
          collected={collected}
          onFromImage={scanFromImage}
          onToggleKeeping={() => setCollected(collected ? null : [])}
          onOpenList={openList}
        />
      </CodeCamera>
      <CollectedSheet
        visible={isListOpen}
        collected={collected ?? []}
        onShow={showScan}
        onClose={() => setListOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
