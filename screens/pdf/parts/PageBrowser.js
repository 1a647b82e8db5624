import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Pager from './Pager';
import PageStage from './PageStage';
import { usePagePreview } from './usePagePreview';

const HEIGHT_SHARE = 0.44;

/** A file's pages to look through, in a screen that scrolls. */
export default function PageBrowser({ location, pageCount, firstPage = 1 }) {
  const { height } = useWindowDimensions();
  const [page, setPage] = useState(firstPage);
  const preview = usePagePreview(location, page);
  return (
    <View>
      <View style={{ height: height * HEIGHT_SHARE }}>
        <PageStage preview={preview} />
      </View>
      <Pager page={page} pageCount={pageCount} onChange={setPage} />
    </View>
  );
}
