import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import Page from '../../components/Page';
import ReorderList from '../../components/ReorderList';
import { merge } from '../../services/pdf/pdfEngine';
import { resultName } from '../../utils/pdf/names';
import { countOf } from '../../utils/words';
import NoPdfYet from './parts/NoPdfYet';
import OrderedItem from './parts/OrderedItem';
import { useFirstSource, usePdfPicker } from './parts/usePdfPicker';
import { useSaveResult } from './parts/useSaveResult';

export default function MergeScreen() {
  const first = useFirstSource();
  const [sources, setSources] = useState(first ? [first] : []);
  const canMerge = sources.length >= 2;
  const saveResult = useSaveResult(canMerge);
  const onPick = (picked) => setSources((before) => [...before, ...picked]);
  const picker = usePdfPicker({ multiple: true, toChange: true, onPick });

  const mergeAll = () =>
    saveResult('Merging', async (task) => {
      const merged = await merge(
        sources.map(({ location }) => location),
        task,
      );
      return [{ ...merged, name: resultName(sources[0].name, 'merged') }];
    });

  if (sources.length === 0) {
    return (
      <Page title="Merge">
        <NoPdfYet
          picker={picker}
          action="Choose PDFs"
          icon="git-merge-outline"
          title="No PDFs chosen"
          hint="Choose two or more, then put them in order."
        />
        {picker.sheet}
      </Page>
    );
  }

  const pages = sources.reduce((sum, source) => sum + source.pageCount, 0);
  const summary = canMerge
    ? `${countOf(pages, 'page')} in all. Drag the files into order.`
    : 'Add at least one more PDF.';
  return (
    <Page
      title="Merge"
      scroll={false}
      footer={<Button grow title="Merge PDFs" disabled={!canMerge} onPress={mergeAll} />}
    >
      <ReorderList
        data={sources}
        onChange={setSources}
        labelOf={(source) => source.name}
        header={<AppText tone="muted">{summary}</AppText>}
        renderItem={(source) => (
          <OrderedItem
            title={source.name}
            caption={countOf(source.pageCount, 'page')}
            onRemove={() => setSources((before) => before.filter(({ id }) => id !== source.id))}
          />
        )}
        footer={
          <Inline>
            <Button grow variant="dashed" icon="add" title="Add files" onPress={picker.pickFiles} />
            {picker.pickSaved ? (
              <Button
                grow
                variant="dashed"
                icon="add"
                title="Add saved"
                onPress={picker.pickSaved}
              />
            ) : null}
          </Inline>
        }
      />
      {picker.sheet}
    </Page>
  );
}
