import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import { useLoaded } from '../hooks/useLoaded';
import { codeScene } from '../utils/codes/codeScene';
import { backdropOf } from '../utils/codes/styleRules';
import { DEFAULT_STYLE } from '../utils/records/codeItem';
import Icon from './Icon';
import SceneView from './SceneView';

/** A code on its own background, or its format's icon if the value can't be drawn. */
export default function CodePreview({ code: { format, payload, style }, width, height = width }) {
  const { colors } = useTheme();
  const { value: scene, error } = useLoaded(
    useCallback(() => codeScene({ format, payload, style }), [format, payload, style]),
  );
  const backgroundColor = error ? colors.field : backdropOf(format, { ...DEFAULT_STYLE, ...style });
  const icon = format === 'qr' ? 'qr-code-outline' : 'barcode-outline';
  return (
    <View style={[styles.frame, { width, height, backgroundColor }]}>
      {scene ? <SceneView scene={scene} width={width} height={height} /> : null}
      {error ? <Icon name={icon} size={Math.min(48, height / 2)} tone="muted" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
});
