import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import { SPACE } from '../../constants/layout';
import { AppThemeProvider, useTheme } from '../../contexts/theme';

function Crash({ error, retry }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <EmptyState
        icon="bandage-outline"
        title="Something went wrong"
        hint={`What you have saved is safe.\n${error.message}`}
        action={{ title: 'Try again', onPress: retry }}
      />
    </View>
  );
}

/** The error boundary stands in for the whole shell, so it brings its own theme. */
export default function CrashScreen(props) {
  return (
    <AppThemeProvider>
      <Crash {...props} />
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: SPACE.lg } });
