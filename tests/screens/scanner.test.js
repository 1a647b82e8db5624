import { Stack } from 'expo-router';
import { act, fireEvent, renderHook, renderRouter, screen } from 'expo-router/testing-library';
import { notificationAsync } from 'expo-haptics';
import { AppState, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useScanGate } from '../../components/camera/useScanGate';
import ScannerScreen from '../../screens/scan/ScannerScreen';
import ScanResultScreen from '../../screens/scan/ScanResultScreen';
import { encrypt } from '../../services/cipher/cipher';
import { openLink, openSettings } from '../../services/sharing/links';
import { codes } from '../../stores/codes';
import { freshStart } from '../support/freshStart';

// Only the native side of expo-camera is replaced: its own JavaScript runs, as on a phone.
const mockCamera = {};

jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  __esModule: true,
  default: {
    getCameraPermissionsAsync: async () => mockCamera.permission,
    requestCameraPermissionsAsync: async () => (mockCamera.permission = mockCamera.answer),
  },
}));

jest.mock('expo-camera/build/ExpoCamera', () => ({
  __esModule: true,
  default: function NativeCamera({ ref, ...props }) {
    mockCamera.props = props;
    require('react').useImperativeHandle(ref, () => ({
      pausePreview: async () => (mockCamera.isPaused = true),
      resumePreview: async () => (mockCamera.isPaused = false),
    }));
    return null;
  },
}));

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('../../services/sharing/links');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const CARD = 'BEGIN:VCARD\nVERSION:3.0\nFN:Ada\nTEL:+12025550101\nEND:VCARD';

// Each platform's events, as BarcodeScannerUtils.swift and ExpoCameraView.kt send them.
const EVENTS = Platform.select({
  ios: {
    card: { type: 'qr', data: CARD },
    upcA: { type: 'ean13', data: '036000291452' },
    qr: (data) => ({ type: 'qr', data }),
  },
  android: {
    card: { type: 'qr', data: 'Ada', raw: CARD },
    upcA: { type: 'upc_a', data: '036000291452', raw: '036000291452' },
    qr: (raw) => ({ type: 'qr', data: raw, raw }),
  },
});

const Layout = () => (
  <GestureHandlerRootView>
    <Stack screenOptions={{ headerShown: false }} />
  </GestureHandlerRootView>
);

const openScanner = () =>
  renderRouter({ _layout: Layout, index: ScannerScreen, 'scan-result': ScanResultScreen });
const see = (...events) =>
  act(async () =>
    events.forEach((nativeEvent) => mockCamera.props.onBarcodeScanned({ nativeEvent })),
  );
const tap = async (label) => fireEvent.press(await screen.findByLabelText(label));
const scans = () => codes.all().map(({ format, payload }) => [format, payload]);

function moveAppTo(state) {
  AppState.currentState = state;
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state)));
}

beforeEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  await freshStart();
  AppState.currentState = 'active';
  Object.assign(mockCamera, { permission: { status: 'undetermined' }, answer: GRANTED });
  Object.assign(mockCamera, { props: undefined, isPaused: false });
});

test('a scan is felt, recorded whole and shown, while the camera rests with its torch off', async () => {
  await openScanner();
  await tap('Turn torch on');
  expect(mockCamera.props).toMatchObject({ enableTorch: true, active: true });
  expect(mockCamera.props.barcodeScannerSettings.barcodeTypes).toHaveLength(13);

  await see(EVENTS.card, EVENTS.upcA);
  expect(await screen.findByText('+12025550101')).toBeOnTheScreen();
  expect(scans()).toEqual([['qr', CARD]]);
  expect(notificationAsync).toHaveBeenCalled();
  expect(mockCamera).toMatchObject({
    isPaused: true,
    props: { enableTorch: false, active: false },
  });
  await tap('Call');
  expect(openLink).toHaveBeenCalledWith('tel:+12025550101');

  await act(async () => jest.advanceTimersByTime(20_000));
  await tap('Close');
  expect(mockCamera.isPaused).toBe(false);
  await see(EVENTS.card);
  expect(scans()).toHaveLength(1);
});

test('keep scanning counts A, B, A, B as two, with a UPC-A as itself', async () => {
  await openScanner();
  await tap('Keep scanning');
  await see(EVENTS.upcA, EVENTS.card, { ...EVENTS.upcA, bounds: 1 }, { ...EVENTS.card, bounds: 1 });
  expect(screen.getByLabelText('2 codes')).toBeOnTheScreen();
  expect(scans()).toEqual([
    ['qr', CARD],
    ['upca', '036000291452'],
  ]);
});

test('zoom and the front camera reach the native view, which rests in the background', async () => {
  await openScanner();
  await tap('Zoom in');
  expect(mockCamera.props.zoom).toBe(0.15);
  await tap('Use front camera');
  expect(mockCamera.props).toMatchObject({ facing: 'front', zoom: 0 });
  await moveAppTo('background');
  expect(mockCamera.isPaused).toBe(true);
});

test('a refusal offers Settings, and the camera starts on coming back with it allowed', async () => {
  mockCamera.answer = DENIED;
  await openScanner();
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('From image')).toBeOnTheScreen();
  expect(mockCamera.props).toBeUndefined();

  await moveAppTo('background');
  mockCamera.permission = GRANTED;
  await moveAppTo('active');
  expect(await screen.findByLabelText('Turn torch on')).toBeOnTheScreen();
});

test('a camera that cannot start says why and can be tried again', async () => {
  await openScanner();
  await screen.findByLabelText('Turn torch on');
  await act(async () => mockCamera.props.onMountError({ nativeEvent: { message: 'In use' } }));
  expect(screen.getByText(/In use/)).toBeOnTheScreen();
  await tap('Try again');
  expect(screen.getByLabelText('Turn torch on')).toBeOnTheScreen();
});

test('an encrypted code opens through the phone’s cipher', async () => {
  const payload = await encrypt('geo:48.8584,2.2945', 'secret1');
  await openScanner();
  await screen.findByLabelText('Turn torch on');
  await see(EVENTS.qr(payload));
  await fireEvent.changeText(await screen.findByLabelText('Passphrase'), 'secret1');
  await act(() => screen.getByLabelText('Passphrase').props.onSubmitEditing());
  await tap('Open map');
  expect(openLink.mock.calls[0][0]).toMatch(Platform.OS === 'ios' ? /^maps:/ : /^geo:/);
  expect(scans()).toEqual([['qr', payload]]);
});

test('a code that is passed over is not felt', async () => {
  notificationAsync.mockClear();
  const onCode = jest.fn(() => false);
  const { result } = await renderHook(() => useScanGate({ isListening: true, onCode }));
  await result.current(EVENTS.card);
  expect(onCode).toHaveBeenCalledTimes(1);
  expect(notificationAsync).not.toHaveBeenCalled();
});
