import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import PayloadActions from '../../components/payload/PayloadActions';
import { shareWithoutKeeping } from '../../services/sharing/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const card = { name: 'Eli', text: 'BEGIN:VCARD\r\nFN:Eli\r\nEND:VCARD' };
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a shared contact card lasts only while the chosen app may read it', async () => {
  let closeSheet;
  shareAsync.mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
  await render(<PayloadActions payload="" actions={[{ label: 'Share contact card', card }]} />);
  const pressing = fireEvent.press(screen.getByText('Share contact card'));
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await sharedFile().text()).toBe(card.text);

  closeSheet();
  await pressing;
  await jest.advanceTimersByTimeAsync(59_000);
  expect(sharedFile().exists).toBe(Platform.OS === 'android');
  await jest.advanceTimersByTimeAsync(1000);
  expect(sharedFile().exists).toBe(false);
});

test('a card that could not be shared is removed at once', async () => {
  shareAsync.mockRejectedValue(new Error('No share sheet'));
  await expect(shareWithoutKeeping('Eli.vcf', card.text)).rejects.toThrow('No share sheet');
  expect(sharedFile().exists).toBe(false);
});
