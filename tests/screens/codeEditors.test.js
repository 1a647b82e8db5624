import { act, fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import BarcodeEditorScreen from '../../screens/barcode/BarcodeEditorScreen';
import QrEditSheet from '../../screens/qr/QrEditSheet';
import { decrypt } from '../../services/cipher/cipher';

// The scan check has tests of its own, and here would only load the decoder.
jest.mock('../../hooks/useScanCheck', () => ({ useScanCheck: () => undefined }));

const show = (Screen) => renderRouter({ _layout: () => <Stack />, index: Screen });
const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const showQr = (onDone) => show(() => <QrEditSheet code={{ format: 'qr' }} onDone={onDone} />);

test('a QR code is encrypted with the phone’s cipher', async () => {
  let onDone;
  const finished = new Promise((resolve) => (onDone = resolve));
  await showQr(onDone);
  await type('Web address', 'example.com');
  await fireEvent.press(screen.getByRole('switch', { name: 'Encrypt' }));
  await type('Passphrase', 'secret1');
  await type('Repeat passphrase', 'secret1');
  const { payload } = await act(async () => {
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    return finished;
  });
  expect(await decrypt(payload, 'secret1')).toBe('https://example.com');
});

test('coordinates get a keypad with a minus, and the preview makes room for it', async () => {
  await showQr();
  await choose('Location');
  expect(screen.getByLabelText('Latitude').props.keyboardType).toBe(
    { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS],
  );

  const event = { ios: 'keyboardWillShow', android: 'keyboardDidShow' }[Platform.OS];
  const endCoordinates = { screenX: 0, screenY: 400, width: 390, height: 300 };
  expect(screen.getByRole('radio', { name: 'Style' })).toBeOnTheScreen();
  await act(() => DeviceEventEmitter.emit(event, { endCoordinates }));
  expect(screen.queryByRole('radio', { name: 'Style' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Enlarge the preview' })).toBeOnTheScreen();
});

test('a retail barcode gets the number pad, and its error beside the field', async () => {
  await show(BarcodeEditorScreen);
  expect(screen.getByLabelText('Value').props.keyboardType).toBe('number-pad');
  await type('Value', '4006381333932');
  expect(await screen.findByText(/check digit should be 1/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});
