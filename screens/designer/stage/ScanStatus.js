import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/Badge';
import Tappable from '../../../components/Tappable';
import { TOUCH_TARGET } from '../../../constants/layout';
import { checkDesign } from '../../../services/design/checkDesign';
import { useDesigner, useLiveCanvas } from '../../../stores/designer';
import { choose } from '../../../stores/overlays';
import { LAYER_TYPES } from '../../../utils/canvas/layerTypes';

const QUIET_MS = 600;

const CHECKING = { label: 'Checking…', icon: 'scan-outline', tone: 'muted' };
const SCANS = { label: 'Scans', icon: 'checkmark-circle', tone: 'success' };
const FAILS = { label: 'May not scan', icon: 'warning', tone: 'warning' };

/** Checks once the design has been left alone for a moment, so that it never holds up a gesture. */
function useVerdict(canvas) {
  const isTouched = useLiveCanvas(({ gesture }) => gesture !== null);
  const [verdict, setVerdict] = useState();
  const isChecked = verdict?.canvas === canvas;

  useEffect(() => {
    if (isTouched || isChecked) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const result = await checkDesign(canvas, { signal: controller.signal }).catch((error) => ({
        scans: false,
        problems: [error.message],
      }));
      if (!controller.signal.aborted) setVerdict({ ...result, canvas });
    }, QUIET_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [canvas, isTouched, isChecked]);

  return isChecked ? verdict : undefined;
}

function Verdict({ canvas }) {
  const verdict = useVerdict(canvas);
  const { label, icon, tone } = verdict ? (verdict.scans ? SCANS : FAILS) : CHECKING;
  const message =
    verdict?.problems.join('\n\n') || 'Each code was read back from the whole design.';
  const explain = () =>
    verdict && choose({ title: label, message, icon, tone, options: [], cancelLabel: 'OK' });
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
