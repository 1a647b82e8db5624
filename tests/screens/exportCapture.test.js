import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import nativeViewShot from '../../node_modules/react-native-view-shot/src/RNViewShot';
import { useCaptureStage } from '../../screens/export/useCaptureStage';
import { renderExport } from '../../services/export/renderExport';
import { decodeImage, encodeImage, withImage } from '../../services/pixels/pixels';
import { rasterizeScene } from '../../services/pixels/sceneRaster';
import { codeScene } from '../../utils/codes/codeScene';
import { exportScene } from '../../utils/export/exportScene';
import { groupNode, imageNode } from '../../utils/scene/nodes';

// Only view-shot's native module is replaced: its JavaScript checks the options as on a phone.
jest.mock('../../node_modules/react-native-view-shot/src/RNViewShot', () => ({
  __esModule: true,
  default: { captureRef: jest.fn() },
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: (view) => (view ? 1 : null),
}));

const HIDDEN = { includeHiddenElements: true };
const QR = { format: 'qr', payload: 'https://example.com' };
const PICTURE_BOX = { x: 12, y: 12, width: 9, height: 9 };

const stage = () => screen.getByTestId('capture-stage', HIDDEN);
const svgImages = () => stage().queryAll(({ type }) => type === 'RNSVGImage');
const base64Of = (bytes) => Buffer.from(bytes).toString('base64');
const pause = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

const sizeOf = (bytes) => withImage(decodeImage(bytes), (image) => [image.width(), image.height()]);

/**
 * The bitmap that view-shot makes of the stage. Yoga rounds the view to whole pixels. ViewShot.java
 * takes that size unless `width` and `height` rescale it; RNViewShot.mm takes either in points.
 */
function bitmapSize(options) {
  const style = StyleSheet.flatten(stage().props.style);
  const side = (key) => {
    if (!options[key]) return Math.round(style[key] * PixelRatio.get());
    return Platform.OS === 'ios' ? Math.ceil(options[key] * PixelRatio.get()) : options[key];
  };
  return { width: side('width'), height: side('height') };
}

/** Makes the native side draw `scene`. Its files end in a spare byte, which tells them from Skia's. */
function nativeDraws(scene, { extraWidth = 0 } = {}) {
  nativeViewShot.captureRef.mockImplementation(async (_tag, options) => {
    const { width, height } = bitmapSize(options);
    // Given points, react-native-svg would cut 341.33 down to 341, and so lose a pixel.
    const [svg] = stage().queryAll(({ type }) => type.startsWith('RNSVGSvgView'));
    expect(StyleSheet.flatten(svg.props.style)).toMatchObject({ width: '100%', height: '100%' });
    expect([svg.props.vbWidth, svg.props.vbHeight]).toEqual([scene.width, scene.height]);
    // RNViewShot.mm: without renderInContext, a large view "reports incorrect success" and is blank.
    const isBlank = Platform.OS === 'ios' && !options.useRenderInContext;
    const drawing = rasterizeScene(isBlank ? { ...scene, nodes: [] } : scene, {
      width: width + extraWidth,
      height,
    });
    const format = options.format === 'jpg' ? 'jpeg' : 'png';
    const bytes = await withImage(drawing, (image) =>
      encodeImage(image, format, options.quality * 100),
    );
    return base64Of([...bytes, 0xaa]);
  });
}

const isCaptured = (bytes) => bytes.at(-1) === 0xaa;

function Host({ ref }) {
  const { stage: mounted, capture } = useCaptureStage();
  useImperativeHandle(ref, () => capture);
  return mounted;
}

/** Starts an export and lays its stage out. `finish()` gives the file. */
async function startExport(scene, options) {
  const capture = { current: null };
  await render(<Host ref={capture} />);
  let file;
  let isSettled = false;
  await act(async () => {
    const subject = { sceneAt: async () => scene };
    file = renderExport(subject, { ...options, capture: capture.current });
    file = file.finally(() => (isSettled = true));
  });
  await pause(0);
  if (screen.queryByTestId('capture-stage', HIDDEN)) await fireEvent(stage(), 'layout');
  return async function finish() {
    for (let waits = 0; !isSettled && waits < 1500; waits += 1) await pause(20);
    expect(isSettled).toBe(true);
    return file;
  };
}

async function withPicture(scene) {
  const red = rasterizeScene(
    { width: 1, height: 1, nodes: [] },
    { width: 4, height: 4, background: 'red' },
  );
  const source = `data:image/png;base64,${base64Of(await withImage(red, (image) => encodeImage(image, 'png')))}`;
  return { ...scene, nodes: [...scene.nodes, imageNode(source, PICTURE_BOX)] };
}

afterEach(() => {
  jest.restoreAllMocks();
  nativeViewShot.captureRef.mockReset();
});

describe.each([2, 2.625, 3])('on a %d× screen', (density) => {
  beforeEach(() => jest.spyOn(PixelRatio, 'get').mockReturnValue(density));

  test.each([
    ['png', 33, 1024, [1024, 1024]],
    ['jpeg', 50, 1001, [661, 1001]],
  ])('a %s is captured at exactly the size asked', async (format, height, size, expected) => {
    const scene = { ...(await codeScene({ ...QR, style: { transparentBg: true } })), height };
    nativeDraws(exportScene(scene, { format, size }));
    const bytes = await (await startExport(scene, { format, size, jpegQuality: 80 }))();
    expect(isCaptured(bytes)).toBe(true);
    expect(await sizeOf(bytes)).toEqual(expected);
    expect(nativeViewShot.captureRef.mock.calls[0][1]).toMatchObject({
      quality: 0.8,
      result: 'base64',
    });
    expect(screen.queryByTestId('capture-stage', HIDDEN)).toBeNull();
  });
});

describe('pictures', () => {
  const options = { format: 'png', size: 256 };

  test('the capture waits for them to load', async () => {
    const scene = await withPicture(await codeScene(QR));
    nativeDraws(exportScene(scene, options));
    const finish = await startExport(scene, options);
    await pause(20);
    expect(nativeViewShot.captureRef).not.toHaveBeenCalled();
    await fireEvent(svgImages()[0], 'load');
    await pause(20);
    expect(nativeViewShot.captureRef).toHaveBeenCalled();
    expect(isCaptured(await finish())).toBe(true);
  });

  test('a capture that lacks one is replaced by Skia’s drawing', async () => {
    const plain = await codeScene(QR);
    nativeDraws(exportScene(plain, options));
    const bytes = await (await startExport(await withPicture(plain), options))();
    expect(nativeViewShot.captureRef).toHaveBeenCalled();
    expect(isCaptured(bytes)).toBe(false);
  });
});

test.each([
  ['is a pixel too wide', (scene) => nativeDraws(scene, { extraWidth: 1 })],
  ['is blank', (scene) => nativeDraws({ ...scene, nodes: [] })],
  ['fails', () => nativeViewShot.captureRef.mockRejectedValue(new Error('Out of memory'))],
])('Skia draws the file when the capture %s', async (_fault, arrange) => {
  const options = { format: 'png', size: 300 };
  const scene = await codeScene(QR);
  arrange(exportScene(scene, options));
  const bytes = await (await startExport(scene, options))();
  expect(nativeViewShot.captureRef).toHaveBeenCalledTimes(1);
  expect(isCaptured(bytes)).toBe(false);
  expect(await sizeOf(bytes)).toEqual([300, 300]);
});

test('translucent layers at a size that would run out of memory are never mounted', async () => {
  const faded = Array.from({ length: 14 }, () => groupNode([], { opacity: 0.5 }));
  const scene = { width: 10, height: 10, nodes: faded };
  const bytes = await (await startExport(scene, { format: 'jpeg', size: 2048 }))();
  expect(nativeViewShot.captureRef).not.toHaveBeenCalled();
  expect(await sizeOf(bytes)).toEqual([2048, 2048]);
});
