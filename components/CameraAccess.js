import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsInSight } from '../hooks/useIsInSight';
import { openSettings } from '../services/sharing/links';
import { showError } from '../stores/overlays';
import Button from './Button';
import CameraMessage from './camera/CameraMessage';

/**
 * Shows its children once the camera is allowed, asking the first time it is in sight. Otherwise it
 * explains, with `reason`, and offers Open Settings and `fallback` (a button that needs no camera).
 */
export default function CameraAccess({ reason, fallback, children }) {
  const [permission, request, check] = useCameraPermissions({ get: false });
  const isInSight = useIsInSight();
  const hasAsked = useRef(false);
  const [isAnswered, setAnswered] = useState(false);

  // Checked at each return, because the answer may have been changed in Settings.
  useEffect(() => {
    if (!isInSight) return;
    const checkOrAsk = async () => {
      if ((await check()).status !== 'undetermined' || hasAsked.current) return;
      hasAsked.current = true;
      await request();
    };
    checkOrAsk()
      .catch(showError)
      .finally(() => setAnswered(true));
  }, [isInSight, check, request]);

  if (permission?.granted) return children;
  if (!isAnswered) return <View style={styles.waiting} />;
  return (
    <CameraMessage title="Camera access is off" hint={reason}>
      <Button title="Open Settings" icon="settings-outline" onPress={openSettings} />
      {fallback}
      {permission?.canAskAgain ? (
        <Button title="Ask again" variant="plain" onPress={request} />
      ) : null}
    </CameraMessage>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
