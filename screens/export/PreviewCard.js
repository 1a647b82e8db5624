import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import SceneView from '../../components/SceneView';
import { MAX_PAGE_WIDTH, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { verdictLook } from '../../utils/export/verdictLook';

const HEIGHT_SHARES = { usual: 0.25, tall: 0.36 };
const SIDE_PADDING = 4 * SPACE.lg + 2;

/** The file as it will look, its measurements, and what the scan check says about it. */
export default function PreviewCard({
  scene,
  summary,
  isTall,
  hasCodes,
  verdict,
  lastVerdict,
  onFix,
}) {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const room = Math.min(window.width, MAX_PAGE_WIDTH) - SIDE_PADDING;
  const height = Math.round(window.height * HEIGHT_SHARES[isTall ? 'tall' : 'usual']);
  const width = scene && Math.floor(Math.min(room, (height * scene.width) / scene.height));
  // The last warning stays during the next check, so that the fields below it do not jump.
  const { problems = [], fix } = lastVerdict ?? {};

  return (
    <Card style={styles.card}>
      <View role="img" aria-label="Preview" style={[styles.stage, { height: height + 2 }]}>
        {scene ? (
          <View style={[styles.edge, { borderColor: colors.border }]}>
            <SceneView scene={scene} width={width} />
          </View>
        ) : null}
      </View>
      <Inline wrap style={styles.facts}>
        <AppText variant="caption" tone="muted" centered>
          {summary}
        </AppText>
        <View aria-live="polite">{hasCodes ? <Badge {...verdictLook(verdict)} /> : null}</View>
      </Inline>
      {hasCodes && problems.length > 0 ? (
        <Notice tone="warning" message={problems.join('\n')}>
          {fix ? (
            <Button
              compact
              variant="neutral"
              title={fix.label}
              onPress={() => onFix(fix.changes)}
            />
          ) : null}
        </Notice>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  stage: { alignItems: 'center', justifyContent: 'center' },
  edge: { borderWidth: 1 },
  facts: { justifyContent: 'center', minHeight: 22 },
});
