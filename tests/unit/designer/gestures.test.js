import fc from 'fast-check';
import { findLayer, withSize } from '../../../utils/canvas/edits';
import { boundsOf, centerOf, fromBox } from '../../../utils/canvas/geometry';
import { beginGesture, tappedLayer } from '../../../utils/canvas/gestures';
import { handlesOf } from '../../../utils/canvas/handles';
import { WHOLE_PHOTO, cropOfAspect, draggedCrop } from '../../../utils/canvas/photoCrop';
import { aligned, draggedByCorner, keptInReach, scaled } from '../../../utils/canvas/transforms';
import { WHOLE_CANVAS, toCanvas, viewOf } from '../../../utils/canvas/viewport';
import { box, canvasOf, layerOf } from '../../support/sampleCanvases';

// On this stage the canvas shows at full size, 20 points from the corner.
const stage = { width: 1040, height: 1040 };
const onStage = ([x, y]) => [x + 20, y + 20];
const near = (values) => values.map((value) => expect.closeTo(value, 4));
const between = (min, max) => fc.double({ min, max, noNaN: true });

function editorOf(layers, selectedId) {
  const canvas = canvasOf(layers);
  return { canvas, stage, camera: WHOLE_CANVAS, selected: findLayer(canvas, selectedId) };
}

const gesture = (editor, from, to) => beginGesture(editor, from.map(onStage))(to.map(onStage));
const tap = (editor, point) => tappedLayer(editor, onStage(point))?.id;

describe('tapping', () => {
  test('picks the nearest layer that is neither locked nor hidden', () => {
    const layers = [
      box({ id: 'back' }),
      box({ id: 'front' }),
      box({ locked: true }),
      box({ hidden: true }),
    ];
    expect(tap(editorOf(layers), [150, 150])).toBe('front');
    expect(tap(editorOf(layers), [900, 900])).toBeUndefined();
  });

  test('follows a turned layer, and finds a hairline', () => {
    const editor = editorOf([box({ id: 'a', rotation: 90 }), box({ id: 'line', y: 600, h: 2 })]);
    expect(tap(editor, [200, 60])).toBe('a');
    expect(tap(editor, [110, 150])).toBeUndefined();
    expect(tap(editor, [200, 610])).toBe('line');
  });

  test('reaches through an empty frame, but not through its edge', () => {
    const frame = box({ id: 'frame', x: 120, y: 0, w: 800, h: 800 }, { fill: null });
    const editor = editorOf([box({ id: 'inside' }), frame]);
    expect(tap(editor, [250, 150])).toBe('inside');
    expect(tap(editor, [122, 150])).toBe('frame');
  });
});

describe('dragging', () => {
  test('moves the layer under the finger', () => {
    const { layer, guides } = gesture(editorOf([box()]), [[150, 150]], [[187, 171]]);
    expect([layer.x, layer.y]).toEqual([137, 121]);
    expect(guides).toEqual({});
  });

  test('snaps to the middle of the canvas and to a neighbour, with guides', () => {
    const editor = editorOf([box({ x: 700, y: 730 }), box()]);
    const { layer, guides } = gesture(editor, [[150, 150]], [[454, 783]]);
    expect([layer.x, layer.y]).toEqual([400, 730]);
    expect(guides).toEqual({ x: 500, y: 780 });
  });

  test('takes the selected layer from under another', () => {
    const editor = editorOf([box({ id: 'under' }), box()], 'under');
    expect(gesture(editor, [[150, 150]], [[190, 190]]).layer.id).toBe('under');
  });

  test('leaves a locked layer alone, even when selected', () => {
    const editor = editorOf([box({ id: 'a', locked: true })], 'a');
    expect(gesture(editor, [[150, 150]], [[190, 190]]).layer).toBeUndefined();
  });

  test('cannot lose a layer off the canvas', () => {
    const lost = layerOf(box({ x: 5000, y: -900 }));
    expect(boundsOf(keptInReach(lost, canvasOf([]), 40))).toMatchObject({ left: 960, bottom: 40 });
  });
});

describe('handles', () => {
  test('a corner keeps the proportions and the opposite corner, at any angle', () => {
    const delta = fc.tuple(between(-500, 500), between(-500, 500));
    fc.assert(
      fc.property(between(-180, 180), delta, (rotation, by) => {
        const layer = layerOf(box({ rotation }));
        const next = draggedByCorner(layer, [1, 1], by);
        const anchor = (of) => fromBox(of, [-of.w / 2, -of.h / 2]);
        expect(next.w / next.h).toBeCloseTo(2);
        expect(anchor(next)).toEqual(near(anchor(layer)));
      }),
    );
  });

  test('a side stretches a shape, and codes have no side handles', () => {
    const { layer } = gesture(editorOf([box({ id: 'a' })], 'a'), [[300, 150]], [[360, 170]]);
    expect([layer.x, layer.y, layer.w, layer.h]).toEqual([100, 100, 260, 100]);

    const { canvas, selected } = editorOf([box({ id: 'a', type: 'qr', h: 200 })], 'a');
    const handles = handlesOf(selected, viewOf(WHOLE_CANVAS, canvas, stage), stage);
    expect(new Set(handles.map(({ kind }) => kind))).toEqual(new Set(['corner', 'turn']));
  });

  test('the knob turns the layer, and settles on a right angle', () => {
    const { layer } = gesture(editorOf([box({ id: 'a' })], 'a'), [[200, 234]], [[100, 153]]);
    expect(layer.rotation).toBe(90);
  });

  test('scaling text scales its font', () => {
    const text = layerOf(box({ type: 'text' }, { text: 'Hi', size: 40 }));
    expect(scaled(text, 2).props.size).toBe(80);
  });
});

describe('two fingers', () => {
  const from = [
    [150, 150],
    [250, 150],
  ];

  test('scale and twist the selected layer', () => {
    const { layer } = gesture(editorOf([box({ id: 'a' })], 'a'), from, [
      [200, 50],
      [200, 250],
    ]);
    expect([layer.w, layer.h, layer.rotation, ...centerOf(layer)]).toEqual(
      near([400, 200, 90, 200, 150]),
    );
  });

  test('zoom the canvas about themselves when nothing is selected', () => {
    const editor = editorOf([box()]);
    const { camera } = gesture(editor, from, [
      [100, 150],
      [300, 150],
    ]);
    expect(camera.zoom).toBe(2);
    const view = viewOf(camera, editor.canvas, stage);
    expect(toCanvas(view, onStage([200, 150]))).toEqual(near([200, 150]));
  });
});

test('aligning uses the outline of a turned layer', () => {
  const layer = layerOf(box({ rotation: 30 }));
  expect(boundsOf(aligned(layer, canvasOf([]), 'right')).right).toBeCloseTo(1000);
  expect(centerOf(aligned(layer, canvasOf([]), 'middle'))).toEqual(near([200, 500]));
});

test('a new canvas size scales the artwork to fit, centred', () => {
  const { layers } = withSize(canvasOf([box()]), { width: 500, height: 1000 });
  expect(layers[0]).toMatchObject({ x: 50, y: 300, w: 100, h: 50 });
});

test('a crop stays inside its photo, however it is dragged', () => {
  const corner = fc.constantFrom(undefined, [1, 1], [-1, 1], [1, -1], [-1, -1]);
  const drags = fc.array(fc.tuple(corner, fc.tuple(between(-2, 2), between(-2, 2))));
  fc.assert(
    fc.property(drags, (moves) => {
      const crop = moves.reduce((last, move) => draggedCrop(last, ...move), WHOLE_PHOTO);
      const photo = { uri: 'a.png', width: 10, height: 10 };
      expect(() => layerOf(box({ type: 'image' }, { photo, crop }))).not.toThrow();
      expect(Math.max(crop.x + crop.width, crop.y + crop.height)).toBeLessThanOrEqual(1.000001);
    }),
  );
  expect(cropOfAspect({ width: 400, height: 200 }, 1)).toEqual({
    x: 0.25,
    y: 0,
    width: 0.5,
    height: 1,
  });
});
