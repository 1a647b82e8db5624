import { useCallback, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import StoredImage from '../../components/StoredImage';
import { PAGE_THUMBNAIL_SIDE } from '../../constants/documents';
import { useTheme } from '../../contexts/theme';
import { useLoaded } from '../../hooks/useLoaded';
import { pagePreview } from '../../services/documents/pagePreviews';

/** The finished page, drawn at most `side` pixels long and fitted into `style`'s box. */
export default function PagePicture({ page, side = PAGE_THUMBNAIL_SIDE, label, style }) {
  const { colors } = useTheme();
  const signal = useRef(null);
  useEffect(() => {
    const controller = new AbortController();
    signal.current = controller.signal;
    return () => controller.abort();
  }, [page, side]);
  const { value, error, isLoading } = useLoaded(
    useCallback(() => pagePreview(page, side, { signal: signal.current }), [page, side]),
  );
  return (
    <View aria-busy={isLoading} style={[styles.frame, style]}>
      {value ? (
        <StoredImage location={value} label={label} style={StyleSheet.absoluteFill} />
      ) : null}
      {error ? <Icon name="alert-circle" tone="danger" /> : null}
      {isLoading ? <ActivityIndicator color={colors.accent} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
