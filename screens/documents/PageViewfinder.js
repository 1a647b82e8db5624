import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CameraMessage from '../../components/camera/CameraMessage';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Tappable from '../../components/Tappable';
import { OVERLAY } from '../../constants/colors';
import { IMPORT_JPEG_QUALITY } from '../../constants/images';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import * as files from '../../services/files/files';
import { importImage } from '../../services/images/importImage';
import { hapticTick } from '../../stores/haptics';
import { countOf } from '../../utils/words';
import PagePicture from './PagePicture';

const SHUTTER = 72;

export default function PageViewfinder({ pages, fallback, onPhoto, onImport, onReview }) {
  const { colors } = useTheme();
  const camera = useRef(null);
  const [state, setState] = useState('starting');
  const [failure, setFailure] = useState(null);
  const [isTorchOn, setTorchOn] = useState(false);
  const lastPage = pages[pages.length - 1];

  async function takePhoto() {
    setState('taking');
    hapticTick();
    try {
      const shot = await camera.current.takePictureAsync({ quality: IMPORT_JPEG_QUALITY });
      await onPhoto(await importImage(shot));
      await files.remove(shot.uri);
    } finally {
      setState('ready');
    }
  }

  if (failure) {
    return (
      <CameraMessage title="The camera can't start" hint={failure.message}>
        <Button title="Try again" icon="refresh" onPress={() => setFailure(null)} />
        {fallback}
      </CameraMessage>
    );
  }

  return (
    <>
      <View style={styles.stage}>
        {/* With a ratio, Android shows the whole photo and does not crop it to fill the view. */}
        <CameraView
          ref={camera}
          ratio="4:3"
          enableTorch={isTorchOn}
          onCameraReady={() => setState('ready')}
          onMountError={(error) => {
            setState('starting');
            setFailure(error);
          }}
          style={StyleSheet.absoluteFill}
        />
        <Inline style={styles.top}>
          <IconButton
            variant="overlay"
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            active={isTorchOn}
            repeatable
            onPress={() => setTorchOn(!isTorchOn)}
          />
          <AppText variant="label" aria-live="polite" style={styles.hint}>
            {lastPage ? `Ready for page ${pages.length + 1}` : 'Keep all four corners in view'}
          </AppText>
        </Inline>
      </View>
      <Inline style={styles.controls}>
        <View style={styles.side}>
          <IconButton
            variant="filled"
            icon="images-outline"
            label="From photos"
            onPress={onImport}
          />
        </View>
        <Tappable
          label="Take photo"
          disabled={state !== 'ready'}
          onPress={takePhoto}
          style={[styles.shutter, { borderColor: colors.accentFill }]}
        >
          <View style={[styles.shutterButton, { backgroundColor: colors.accentFill }]}>
            {state === 'taking' ? <ActivityIndicator color={colors.onFill} /> : null}
          </View>
        </Tappable>
        <View style={styles.side}>
          {lastPage ? (
            <Tappable
              label={`Review ${countOf(pages.length, 'page')}`}
              disabled={state === 'taking'}
              onPress={onReview}
              style={styles.review}
            >
              <PagePicture
                page={lastPage}
                style={[styles.thumbnail, { backgroundColor: colors.field }]}
              />
              <AppText variant="label" tone="accent" centered>
                Review ({pages.length})
              </AppText>
            </Tappable>
          ) : null}
        </View>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: 'black', overflow: 'hidden' },
  top: { padding: SPACE.md, justifyContent: 'space-between' },
  hint: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    color: OVERLAY.text,
    backgroundColor: OVERLAY.scrim,
  },
  controls: { minHeight: SHUTTER + 2 * SPACE.xl },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    borderRadius: SHUTTER / 2,
    borderWidth: 3,
    padding: 4,
  },
  shutterButton: { flex: 1, borderRadius: SHUTTER / 2, justifyContent: 'center' },
  review: { alignItems: 'center', gap: SPACE.xs },
  thumbnail: { width: 48, height: 60, borderRadius: RADIUS.badge },
});
