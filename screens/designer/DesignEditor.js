import { Stack, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import Page from '../../components/Page';
import { keepDraftSaved, saveDraftQuietly } from '../../stores/designDraft';
import { endStep, useDesigner } from '../../stores/designer';
import { designs } from '../../stores/designs';
import EditorActions from './EditorActions';
import Stage from './stage/Stage';
import { usePlayback } from './stage/usePlayback';
import Dock from './tools/Dock';

// Swiping back would take over drags that start near the edge.
const SCREEN_OPTIONS = { gestureEnabled: false };

function useSelfSaving(id) {
  const router = useRouter();
  const isSaved = Boolean(designs.useOne(id));

  useEffect(() => keepDraftSaved(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveDraftQuietly);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isSaved) router.setParams({ id });
  }, [router, isSaved, id]);
}

// Each new touch starts a new undo step, whichever control it lands on.
function noticeTouch() {
  endStep();
  return false;
}

export default function DesignEditor() {
  const id = useDesigner((design) => design.id);
  const name = useDesigner((design) => design.name);
  useSelfSaving(id);
  usePlayback();

  return (
    <Page title={name} actions={<EditorActions />} scroll={false}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <View style={styles.fill} onStartShouldSetResponderCapture={noticeTouch}>
        <Stage />
        <Dock />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
