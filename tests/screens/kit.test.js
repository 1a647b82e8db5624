import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, PixelRatio, Platform, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import OverlayHost from '../../components/overlays/OverlayHost';
import Page from '../../components/Page';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useTask } from '../../hooks/useTask';
import { confirm, hideToast, showToast } from '../../stores/overlays';

function Layout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <OverlayHost />
    </>
  );
}

const open = (index) => renderRouter({ _layout: Layout, index });
const toastPlace = () => StyleSheet.flatten(screen.getByText('Saved').parent.parent.props.style);
const WithFooter = () => <Page title="Stock" footer={<Button title="Count" />} />;

afterEach(() => act(hideToast));

test('a toast stays above a tall footer', async () => {
  await open(WithFooter);
  await fireEvent(screen.getByLabelText('Count').parent, 'layout', {
    nativeEvent: { layout: { height: 140 } },
  });
  await act(() => showToast('Saved'));
  expect(toastPlace().bottom).toBeGreaterThan(140);
});

test('with the keyboard open, a toast shows at the top', async () => {
  await open(WithFooter);
  const emit = (change) =>
    act(() =>
      DeviceEventEmitter.emit(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`, {
        endCoordinates: { screenY: 400, height: 300 },
      }),
    );
  await emit('Show');
  await act(() => showToast('Saved'));
  expect(toastPlace()).not.toHaveProperty('bottom');
  await emit('Hide');
  expect(toastPlace()).not.toHaveProperty('top');
});

test('work that must not stop offers no Cancel', async () => {
  let finish;
  const work = () => new Promise((resolve) => (finish = resolve));
  await open(function Restore() {
    const run = useTask();
    return <Button title="Go" onPress={() => void run('Restoring', work, { canCancel: false })} />;
  });
  await fireEvent.press(screen.getByLabelText('Go'));
  await act(() => jest.advanceTimersByTimeAsync(10));
  expect(screen.getByText('Restoring')).toBeTruthy();
  expect(screen.queryByLabelText('Cancel')).toBeNull();
  await act(() => finish());
  expect(screen.queryByText('Restoring')).toBeNull();
});

test('in a sheet, Back dismisses the dialog in front before the sheet', async () => {
  const onClose = jest.fn();
  await open(() => <Sheet visible title="Edit item" onClose={onClose} />);
  const back = () =>
    fireEvent(screen.getByLabelText('Edit item', { includeHiddenElements: true }), 'requestClose');
  let answer;
  await act(() => void (answer = confirm({ title: 'Discard changes?', confirmLabel: 'Discard' })));
  await back();
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(await answer).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
  await back();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('in large text one word shrinks to fit its button, and a phrase wraps', async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.5);
  await open(() => ['Preview', 'Save PDF'].map((title) => <Button key={title} title={title} />));
  expect(screen.getByText('Preview').props.adjustsFontSizeToFit).toBe(true);
  expect(screen.getByText('Save PDF').props.numberOfLines).toBeUndefined();
});

test("a screen reader says a field's error with the field", async () => {
  await open(() => <TextField label="Quantity" error="Enter the quantity" />);
  expect(screen.getByHintText('Enter the quantity').props['aria-label']).toBe('Quantity');
});
