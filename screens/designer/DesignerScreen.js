import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useGoBack } from '../../hooks/useGoBack';
import { openDesign } from '../../stores/designer';
import { loadDesign } from '../../stores/designSources';
import DesignEditor from './DesignEditor';
import NewDesign from './NewDesign';

function OpenedDesign({ source }) {
  const goBack = useGoBack();
  const [{ isOpen, error }, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    function show(design) {
      if (!isCurrent) return;
      openDesign(design);
      setOutcome({ isOpen: true });
    }
    loadDesign(source).then(show, (failure) => isCurrent && setOutcome({ error: failure }));
    return () => {
      isCurrent = false;
    };
  }, [source]);

  if (isOpen) return <DesignEditor />;
  return (
    <Page title="Designer">
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          title="This design can't be opened"
          hint={error.message}
          action={{ title: 'Go back', onPress: goBack }}
        />
      ) : (
        <ActivityIndicator aria-label="Opening the design" style={styles.fill} />
      )}
    </Page>
  );
}

export default function DesignerScreen() {
  // Read once: the address gains an `id` when a new design is first saved.
  const [source, setSource] = useState(useLocalSearchParams());
  if (source.id || source.template || source.size) return <OpenedDesign source={source} />;
  return <NewDesign onChoose={(start) => setSource({ ...source, ...start })} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
