import { useCallback, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice';
import SceneView from '../../components/SceneView';
import { INVOICE_PAGE } from '../../constants/invoices';
import { SHADOW, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useLoaded } from '../../hooks/useLoaded';
import { invoicePages } from '../../services/invoices/invoicePages';
import { pageScene } from '../../services/invoices/pageScene';
import { withCurrentCode } from '../../stores/invoiceActions';
import { sellerProfile } from '../../stores/sellerProfile';

// A task with nothing to report: the layout still pauses to let the screen draw.
const IN_BACKGROUND = {};

function Paper({ page, number, width }) {
  const { value: scene, error } = useLoaded(useCallback(() => pageScene(page), [page]));
  const size = { width, height: (width * INVOICE_PAGE.height) / INVOICE_PAGE.width };
  if (error)
    return <Notice tone="danger" title="This page can't be shown" message={error.message} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`Invoice page ${number}`}
      aria-busy={!scene}
      style={[styles.paper, size]}
    >
      {scene ? <SceneView scene={scene} width={width} /> : null}
    </View>
  );
}

/** The invoice's pages, laid out exactly as in its PDF. */
export default function InvoicePages({ invoice, header }) {
  const { colors } = useTheme();
  const seller = sellerProfile.useValue();
  const [width, setWidth] = useState(0);
  const layOut = useCallback(
    async () => invoicePages(await withCurrentCode(invoice), seller, IN_BACKGROUND),
    [invoice, seller],
  );
  const { value: pages = [], error } = useLoaded(layOut);

  return (
    <FlatList
      data={width > 0 ? pages : []}
      extraData={width}
      renderItem={({ item, index }) => <Paper page={item} number={index + 1} width={width} />}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={3}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2 * SPACE.lg)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        error ? (
          <Notice tone="danger" title="The preview can't be shown" message={error.message} />
        ) : (
          <ActivityIndicator aria-label="Laying out the invoice" color={colors.accent} />
        )
      }
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={styles.pages}
    />
  );
}

const styles = StyleSheet.create({
  pages: { padding: SPACE.lg, gap: SPACE.lg },
  paper: SHADOW.row,
});
