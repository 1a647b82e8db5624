import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Sheet from '../../components/Sheet';
import { SPACE } from '../../constants/layout';
import { codes } from '../../stores/codes';
import { confirm, showUndoToast } from '../../stores/overlays';
import { templates } from '../../stores/templates';
import { categoryLabel } from '../../utils/templates/templateList';
import { countOf } from '../../utils/words';
import TemplatePreview from './TemplatePreview';

const confirmLoss = (codeCount) =>
  confirm({
    title: 'Delete this template?',
    message: `${countOf(codeCount, 'code')} in the Library will be shown and exported without it.`,
    confirmLabel: 'Delete',
    destructive: true,
  });

/** A closer look at a template, and the ways to use it. */
export default function TemplateDetailSheet({ template, onClose }) {
  const router = useRouter();
  const { id, name, category, animated, builtIn, hasQr } = template;

  function openIn(pathname) {
    onClose();
    router.push({ pathname, params: { template: id } });
  }

  async function remove() {
    const codeCount = codes.all().filter(({ templateId }) => templateId === id).length;
    if (codeCount > 0 && !(await confirmLoss(codeCount))) return;
    onClose();
    showUndoToast('Template deleted', templates.remove(id), name);
  }

  const actions = (
    <View style={styles.actions}>
      {hasQr ? (
        <Button icon="qr-code" title="Use in QR Editor" onPress={() => openIn('/qr-editor')} />
      ) : null}
      <Inline>
        <Button
          icon="brush"
          title="Open in Designer"
          variant={hasQr ? 'tinted' : 'primary'}
          grow
          onPress={() => openIn('/designer')}
        />
        {builtIn ? null : (
          <IconButton
            icon="trash-outline"
            label="Delete template"
            variant="filled"
            tone="danger"
            onPress={remove}
          />
        )}
      </Inline>
    </View>
  );

  return (
    <Sheet
      visible
      title={name}
      subtitle={`${categoryLabel(category)} · ${animated ? 'Animated' : 'Static'}`}
      footer={actions}
      onClose={onClose}
    >
      <TemplatePreview id={id} name={name} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1, gap: SPACE.sm } });
