import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import ListCard from '../../components/ListCard';
import SceneView from '../../components/SceneView';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { WHITE } from '../../utils/colors/colors';
import { signatureScene } from '../../utils/signatures/strokes';
import { whenText } from '../../utils/words';

export default function SignatureCard({ signature: { name, strokes, createdAt }, ...props }) {
  const { colors } = useTheme();
  const scene = useMemo(() => signatureScene(strokes), [strokes]);
  const ink = (
    <View style={[styles.paper, { borderColor: colors.border }]}>
      <SceneView scene={scene} width={96} height={52} />
    </View>
  );
  return (
    <ListCard leading={ink} title={name} titleLines={2} caption={whenText(createdAt)} {...props} />
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: WHITE, padding: SPACE.xs, borderRadius: RADIUS.chip, borderWidth: 1 },
});
