import { ActivityIndicator, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useGoBack } from '../../hooks/useGoBack';

/** An export screen before its content is drawn, or with the `problem` ({ title, hint }) that stops it. */
export default function WaitingPage({ problem, ...page }) {
  const goBack = useGoBack();
  return (
    <Page {...page}>
      {problem ? (
        <EmptyState
          icon="alert-circle-outline"
          action={{ title: 'Go back', onPress: goBack }}
          {...problem}
        />
      ) : (
        <ActivityIndicator aria-label="Drawing" size="large" style={styles.spinner} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
