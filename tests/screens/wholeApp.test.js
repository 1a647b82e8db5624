import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { saveCode } from '../../stores/codeActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));
jest.mock('expo-camera', () => ({
  CameraView: () => null,
  useCameraPermissions: () => [
    { granted: false, status: 'denied', canAskAgain: false },
    jest.fn(),
    jest.fn(),
  ],
}));

// With an empty cache, this one test pays for compiling every screen.
const COLD_TRANSFORM_MS = 480_000;

const HEADINGS = {
  '/settings': 'Settings',
  '/inventory': 'Inventory',
  '/invoices': 'Invoices',
  '/invoice': 'New invoice',
  '/folders': 'Folders',
  '/signatures': 'Signatures',
  '/colours': 'Colour Picker',
  '/recognise': 'Recognise text',
  '/pdf/merge': 'Merge',
  '/qr-editor': 'QR Editor',
};

test(
  "the app starts on the phone's own modules, and its screens open",
  async () => {
    await renderRouter('./app', { initialUrl: '/library' });
    expect(await screen.findByText('Your Library is empty')).toBeTruthy();

    await act(() => void saveCode({ format: 'qr', payload: 'Shelf 9' }));
    await fireEvent.press(await screen.findByLabelText('Shelf 9'));
    expect(await screen.findByLabelText('Duplicate')).toBeTruthy();

    for (const [path, heading] of Object.entries(HEADINGS)) {
      await act(() => router.replace(path));
      expect(await screen.findAllByText(heading)).not.toHaveLength(0);
    }
  },
  COLD_TRANSFORM_MS,
);
