import { PixelRatio, Platform, StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, TYPE } from '../constants/typography';
import { useTheme } from '../contexts/theme';

const SHRINKING = { numberOfLines: 1, adjustsFontSizeToFit: true };

/**
 * All text goes through here. `variant` is a key of TYPE, and `tone` a key of the palette. With
 * `unbroken`, a single word in the system's larger sizes shrinks to fit and is never split.
 */
export default function AppText({
  variant = 'body',
  tone = 'text',
  mono,
  centered,
  unbroken,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const shrinks = unbroken && PixelRatio.getFontScale() > 1 && !/\s/.test(props.children);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPE[variant],
        { color: colors[tone] },
        mono && styles.mono,
        centered && styles.centered,
        style,
      ]}
      {...(shrinks && SHRINKING)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  mono: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  centered: { textAlign: 'center' },
});
