import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import CornerHandle from '../../screens/documents/CornerHandle';
import DateInput from '../../screens/invoices/DateInput';

const mockDialog = { open: jest.fn() };

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockDialog.open(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

test("the system's date picker gives the calendar day that was chosen, even late at night", async () => {
  const chosen = new Date(2027, 2, 31, 23, 30);
  const onChange = jest.fn();
  await render(<DateInput label="Due date" value="2027-01-06" onChange={onChange} />);
  if (Platform.OS === 'android') {
    mockDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: chosen.getTime() });
    await fireEvent.press(screen.getByLabelText('Due date, 6 Jan 2027'));
  } else {
    const nativeEvent = { timestamp: chosen.getTime() };
    await fireEvent(screen.getByLabelText('Due date'), 'change', { nativeEvent });
  }
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('2027-03-31'));
});

test("a page's corner can be moved with a screen reader", async () => {
  const onDrop = jest.fn();
  await render(<CornerHandle label="Top left corner" x={50} y={50} onDrop={onDrop} />);
  const nativeEvent = { actionName: 'down' };
  await fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', { nativeEvent });
  expect(onDrop).toHaveBeenCalledWith([0, 6]);
});
