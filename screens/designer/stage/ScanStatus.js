import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/Badge';
import Tappable from '../../../components/Tappable';
import { TOUCH_TARGET } from '../../../constants/layout';
import { useVerdict } from '../../../hooks/useVerdict';
import { checkDesign } from '../../../services/design/checkDesign';
import { editLayer, useDesigner, useLiveCanvas } from '../../../stores/designer';
import { choose } from '../../../stores/overlays';
import { sampleCodeOf } from '../../../utils/canvas/asTemplate';
import { LAYER_TYPES } from '../../../utils/canvas/layerTypes';
import { verdictLook } from '../../../utils/export/verdictLook';

// Long enough that the check never holds up the next gesture.
const QUIET_MS = 600;

const SAMPLE = { label: 'Sample code', icon: 'create-outline', tone: 'accent' };

function Verdict({ canvas }) {
  const isTouched = useLiveCanvas(({ gesture }) => gesture !== null);
  const check = useMemo(
    () => (isTouched ? undefined : (task) => checkDesign(canvas, task)),
    [canvas, isTouched],
  );
  const { verdict } = useVerdict(check, QUIET_MS);
  const sample = verdict?.problems.length === 0 && sampleCodeOf(canvas);
  const { label, icon, tone } = sample ? SAMPLE : verdictLook(verdict);

  function explain() {
    if (sample) return editLayer(sample);
    const message =
      verdict?.problems.join('\n\n') || 'Each code was read back from the whole design.';
    return verdict && choose({ title: label, message, icon, tone, options: [], cancelLabel: 'OK' });
  }

  return (
    <Tappable
      label={`Scan check: ${label}`}
      aria-live="polite"
      onPress={explain}
      style={styles.status}
    >
      <Badge label={label} icon={icon} tone={tone} />
    </Tappable>
  );
}

export default function ScanStatus() {
  const canvas = useDesigner((design) => design.canvas);
  const hasCode = canvas.layers.some(({ type, hidden }) => LAYER_TYPES[type].isCode && !hidden);
  return hasCode ? <Verdict canvas={canvas} /> : null;
}

const styles = StyleSheet.create({
  status: { minHeight: TOUCH_TARGET, alignItems: 'flex-start', justifyContent: 'center' },
});
