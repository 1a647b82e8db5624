import { Platform, StyleSheet } from 'react-native';
import Card from '../../components/Card';
import BackgroundFields from '../../components/codeEditor/BackgroundFields';
import ColorField from '../../components/ColorField';
import FormField from '../../components/FormField';
import SwitchRow from '../../components/SwitchRow';
import { MAX_MATRIX_CAPTION } from '../../constants/codes';
import { SPACE } from '../../constants/layout';
import { hasCaption } from '../../utils/codes/caption';
import { CODE_FORMATS } from '../../utils/codes/formats';
import FormatField from './FormatField';

const NO_CAPTION = `Printed only for up to ${MAX_MATRIX_CAPTION} unaccented Latin characters`;

// iOS's usual keyboard curls quotes, which a one-dimensional barcode cannot hold.
function keyboardFor({ isNumeric, isLinear }) {
  if (isNumeric) return 'number-pad';
  return isLinear && Platform.OS === 'ios' ? 'ascii-capable' : 'default';
}

/** The fields of a draft from `useBarcodeDraft`. */
export default function BarcodeForm({ draft }) {
  const { control, format, typed, value, style, changeStyle, preview } = draft;
  const { hint, example, isLinear, isUppercase } = CODE_FORMATS[format];
  return (
    <>
      <Card style={styles.content}>
        <FormatField value={format} onChange={draft.changeFormat} />
        <FormField
          control={control}
          name="typed"
          label="Value"
          placeholder={example}
          hint={value && value !== typed ? `Encoded in full as ${value}` : hint}
          multiline={!isLinear}
          keyboardType={keyboardFor(CODE_FORMATS[format])}
          autoCapitalize={isUppercase ? 'characters' : 'none'}
          autoCorrect={false}
          {...(value && preview.error && { error: preview.error.message })}
        />
      </Card>
      <Card icon="color-palette-outline" title="Style">
        <ColorField label="Bar colour" value={style.fg} onChange={(fg) => changeStyle({ fg })} />
        <BackgroundFields
          bg={style.bg}
          transparentBg={style.transparentBg}
          onChange={changeStyle}
        />
        <SwitchRow
          title="Show the value as text"
          description={hasCaption(format, typed) ? undefined : NO_CAPTION}
          value={style.showText}
          onChange={(showText) => changeStyle({ showText })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, gap: SPACE.xs } });
