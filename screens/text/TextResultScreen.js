import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useGoBack } from '../../hooks/useGoBack';
import { useTextResult } from '../../stores/textResult';
import ResultEditor from './ResultEditor';

const hasText = (page) => page.blocks?.length > 0 || Boolean(page.text?.trim());

export default function TextResultScreen() {
  const result = useTextResult();
  const goBack = useGoBack();
  if (result.pages.some(hasText)) return <ResultEditor result={result} />;
  return (
    <Page title="Text Result">
      <EmptyState
        icon="text-outline"
        title="No text found"
        hint="Try a sharper, closer picture. Only printed text in Latin script is read."
        action={{ title: 'Try another', onPress: goBack }}
      />
    </Page>
  );
}
