import { Platform, StyleSheet, Text } from 'react-native';
import { TYPE } from '../constants/typography';
import { useTheme } from '../contexts/theme';

/** All text goes through here. `variant` is a key of TYPE, and `tone` a key of the palette. */
export default function AppText({
  variant = 'body',
  tone = 'text',
  mono,
  centered,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[
        TYPE[variant],
        { color: colors[tone] },
        mono && styles.mono,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  mono: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  centered: { textAlign: 'center' },
});
