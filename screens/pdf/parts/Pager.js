import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import Tappable from '../../../components/Tappable';
import { TOUCH_TARGET } from '../../../constants/layout';
import { prompt } from '../../../stores/overlays';

/** Steps through pages; a tap on the number goes straight to one. */
export default function Pager({ page, pageCount, onChange }) {
  if (pageCount < 2) return null;

  async function jump() {
    const isPage = (text) => /^\s*\d+\s*$/.test(text) && text >= 1 && text <= pageCount;
    const typed = await prompt({
      title: 'Go to page',
      label: 'Page',
      placeholder: `1 to ${pageCount}`,
      confirmLabel: 'Go',
      inputMode: 'numeric',
      validate: (text) => (isPage(text) ? undefined : `Enter a page from 1 to ${pageCount}`),
    });
    if (typed !== null) onChange(Number(typed));
  }

  return (
    <Inline gap={0} style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        repeatable
        disabled={page === 1}
        onPress={() => onChange(page - 1)}
      />
      <Tappable label={`Page ${page} of ${pageCount}`} onPress={jump} style={styles.number}>
        <AppText variant="label" tone="accent" centered>
          {page} of {pageCount}
        </AppText>
      </Tappable>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        repeatable
        disabled={page === pageCount}
        onPress={() => onChange(page + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  pager: { flexShrink: 1, justifyContent: 'center' },
  number: { flexShrink: 1, minWidth: 52, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
