import { memo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { FACES, MAX_FONT_SCALE } from '../constants/typography';
import { useTheme } from '../contexts/theme';
import IconButton from './IconButton';
import Labelled from './Labelled';

const SECRET_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

/** A labelled TextInput. `secret` masks it and adds an eye; `hideLabel` keeps the label for screen readers. */
function TextField({
  label,
  hideLabel,
  hint,
  error,
  secret,
  leading,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const idleBorder = isFocused ? colors.accent : colors.border;

  return (
    <Labelled label={hideLabel ? null : label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.field, borderColor: error ? colors.danger : idleBorder },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={secret && !isRevealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            { color: colors.text },
            inputStyle,
          ]}
          {...(secret && SECRET_INPUT)}
          {...props}
        />
        {secret ? (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide what is typed' : 'Show what is typed'}
            tone="muted"
            repeatable
            onPress={() => setRevealed(!isRevealed)}
          />
        ) : (
          trailing
        )}
      </View>
    </Labelled>
  );
}

// A form tells all its fields of a change to a list of lines, and a long invoice has hundreds.
export default memo(TextField);

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field, borderWidth: 1.5 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    fontFamily: FACES.medium,
    fontSize: 16,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
