import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import DesignerScreen from '../../screens/designer/DesignerScreen';
import { readCanvas } from '../../services/design/canvasFiles';
import { saveDesign } from '../../stores/designActions';
import { saveDraft } from '../../stores/designDraft';
import { useDesigner } from '../../stores/designer';
import { loadCollections } from '../../stores/savedCollections';
import { box, canvasOf } from '../support/sampleCanvases';

// The canvas shows at full size, 20 points inside a stage that starts 90 points down the screen.
const STAGE = { width: 1040, height: 1040 };
const TOP = 90;

function touchEvent(...points) {
  const touches = points.map(([x, y]) => ({
    pageX: x + 20,
    pageY: y + 20 + TOP,
    locationX: x + 20,
    locationY: y + 20,
  }));
  return { nativeEvent: { ...touches[0], touches } };
}

test('a drag that becomes a pinch is one undo step, and is saved', async () => {
  await loadCollections();
  await saveDesign({ id: 'poster', name: 'Poster', canvas: canvasOf([box()]) });
  await renderRouter(
    { designer: DesignerScreen },
    { initialUrl: '/designer?id=poster', wrapper: GestureHandlerRootView },
  );
  await fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout: STAGE } });
  const send = (name, ...points) =>
    act(() => screen.getByLabelText('Design canvas').props[name](touchEvent(...points)));

  await send('onResponderGrant', [150, 150]);
  await send('onResponderMove', [170, 150]);
  // The keyboard closes, and the stage grows under the finger.
  const taller = { ...STAGE, height: STAGE.height + 0.001 };
  await fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout: taller } });
  await send('onResponderStart', [170, 150], [270, 150]);
  await send('onResponderMove', [120, 150], [320, 150]);
  await send('onResponderMove', [0, 0]);
  await send('onResponderRelease');

  await act(saveDraft);
  expect((await readCanvas('poster')).layers[0]).toMatchObject({
    x: 20,
    y: expect.closeTo(50),
    w: 400,
    h: 200,
  });

  await fireEvent.press(screen.getByLabelText('Layers'));
  expect(screen.getByRole('radio', { name: 'Rectangle', checked: true })).toBeTruthy();
  await fireEvent.press(screen.getByLabelText('Undo'));
  expect(useDesigner.getState().canvas.layers[0]).toMatchObject({ x: 100, w: 200 });
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});
