import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as picker from 'expo-image-picker';
import { NativeModules, TextInput } from 'react-native';
import RecogniseScreen from '../../screens/text/RecogniseScreen';
import TextResultScreen from '../../screens/text/TextResultScreen';
import { loadModels } from '../../services/textRecognizer/models';
import { useOverlays } from '../../stores/overlays';
import { useTextResult } from '../../stores/textResult';
import { paragraphOf } from '../support/recognizedLines';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

/** What the binding's install() puts in the global scope, as its cpp/JsiMain.cpp defines it. */
function installNativeRuntime(calls) {
  let Tensor;
  const session = {
    inputMetadata: [{ name: 'pixels', isTensor: true, type: 2, shape: [] }],
    outputMetadata: [{ name: 'mask', isTensor: true, type: 2, shape: [] }],
    loadModel: async (buffer) => calls.models.push(buffer),
    async run(feeds) {
      calls.feeds.push(feeds);
      return { mask: new Tensor('uint8', Uint8Array.of(0, 1), [2]) };
    },
  };
  NativeModules.Onnxruntime = {
    install() {
      globalThis.OrtApi = {
        listSupportedBackends: () => [{ name: 'cpu' }],
        initOrtOnce: (_logLevel, constructor) => (Tensor = constructor),
        createInferenceSession: () => session,
      };
    },
  };
}

test('models and pixels reach the native runtime as whole buffers', async () => {
  const calls = { models: [], feeds: [] };
  installNativeRuntime(calls);
  const models = await loadModels();
  const data = new Uint8Array(8);
  expect(await models.detect({ width: 2, height: 1, data })).toEqual({ mask: Uint8Array.of(0, 1) });
  expect(calls.feeds[0].pixels).toMatchObject({ type: 'uint8', dims: [1, 1, 2, 4], cpuData: data });
  expect(calls.models).toHaveLength(4);
  // The binding ignores a view's offset, and an ONNX file starts with its version field.
  expect(calls.models.map((buffer) => new Uint8Array(buffer)[0])).toEqual([8, 8, 8, 8]);
});

test('a refused camera is explained, with the way to Settings', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await renderRouter({ index: RecogniseScreen });
  const shown = [];
  const stop = useOverlays.subscribe(({ dialogs: [dialog] }) => {
    if (!dialog) return;
    shown.push(dialog.options[0].label);
    dialog.close(null);
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await waitFor(() => expect(shown).toEqual(['Open Settings']));
  stop();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

const pageOf = (texts) => ({
  imageUri: 'file:///page.jpg',
  width: 400,
  height: 300,
  blocks: [paragraphOf(texts)],
});
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('doubtful words are checked in turn, and closing keeps what was typed', async () => {
  useTextResult.setState({ pages: [pageOf(['one tw? three', 'f?ur f?ve'])] });
  await renderRouter({ index: TextResultScreen });
  await press('Check 3 doubtful words');
  await fireEvent.changeText(screen.getByDisplayValue('tw?'), 'two');
  await press('Replace');
  expect(screen.getByText('Check word 2 of 3')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByDisplayValue('f?ur'), 'four');
  await press('Close');
  expect(screen.getByDisplayValue('one two three four f?ve')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check 1 doubtful word' })).toBeOnTheScreen();
});

test('a long text is edited a part at a time, and a tapped line is selected in its own part', async () => {
  const setSelection = jest.fn();
  TextInput.prototype.setSelection = setSelection;
  const filler = 'A line of a long report.\n'.repeat(1100);
  useTextResult.setState({ pages: [{ text: filler }, pageOf(['The end'])] });
  await renderRouter({ index: TextResultScreen });
  const field = () => screen.getByLabelText('Recognised text');
  await fireEvent.changeText(field(), `Title\n${field().props.value}`);
  expect(screen.getByText('Part 1 of 2')).toBeOnTheScreen();

  await fireEvent(screen.getByTestId('pictures'), 'layout', {
    nativeEvent: { layout: { width: 400 } },
  });
  await fireEvent.press(screen.getByLabelText(/a box on each line/), {
    nativeEvent: { locationX: 20, locationY: 10 },
  });
  expect(screen.getByText('Part 2 of 2')).toBeOnTheScreen();
  const second = field().props.value;
  expect(second.slice(...setSelection.mock.calls[0])).toBe('The end');
  await press('Previous part');
  expect(field().props.value + second).toBe(`Title\n${filler}\nThe end`);
});
