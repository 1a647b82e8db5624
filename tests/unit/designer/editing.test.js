import { MAX_LAYERS, UNDO_DEPTH } from '../../../constants/designer';
import { readCanvas } from '../../../services/design/canvasFiles';
import { decode } from '../../../services/codeScanner/codeScanner';
import { storage } from '../../../services/storage/storage';
import {
  deleteDesign,
  duplicateDesign,
  refreshThumbnail,
  saveAsTemplate,
  saveDesign,
} from '../../../stores/designActions';
import { keepDraftSaved, saveDraft } from '../../../stores/designDraft';
import { endStep, openDesign, redo, undo, useDesigner } from '../../../stores/designer';
import { designs } from '../../../stores/designs';
import {
  addLayer,
  deleteLayer,
  duplicateLayer,
  reorderLayer,
  replaceCode,
  setFields,
  setMotion,
  setProps,
} from '../../../stores/layerActions';
import { useNotices } from '../../../stores/notices';
import { templates } from '../../../stores/templates';
import { designColors } from '../../../utils/canvas/designColors';
import { box, canvasOf, crowdedCanvas } from '../../support/sampleCanvases';

const state = () => useDesigner.getState();
const layers = () => state().canvas.layers;
const open = (canvas, id = 'design') => openDesign({ id, name: 'Poster', canvas });

beforeAll(() => Promise.all([designs.load(), templates.load()]));
beforeEach(() => open(canvasOf([box({ id: 'a' }), box({ id: 'b' }), box({ id: 'c' })])));
afterEach(() => Promise.all([designs.flush(), jest.restoreAllMocks()]));

describe('undo', () => {
  test("a slider's many changes are one step, and the next slide is another", () => {
    [0.9, 0.8, 0.7].forEach((opacity) => setFields('a', { opacity }));
    endStep();
    setFields('a', { opacity: 0.2 });
    undo();
    expect(layers()[0].opacity).toBe(0.7);
    undo();
    expect(layers()[0].opacity).toBe(1);
    redo();
    expect(layers()[0].opacity).toBe(0.7);
  });

  test('goes back 100 steps and no further', () => {
    for (let x = 1; x <= UNDO_DEPTH + 20; x += 1) {
      endStep();
      setFields('a', { x });
    }
    for (let step = 0; step < UNDO_DEPTH + 20; step += 1) undo();
    expect(layers()[0].x).toBe(20);
  });

  test('brings back a deleted layer, and a new edit ends the redo', () => {
    const before = layers();
    deleteLayer('b');
    undo();
    expect(layers()).toBe(before);
    duplicateLayer('a');
    redo();
    expect(layers()).toHaveLength(4);
  });
});

test('an edit leaves the other layers untouched', () => {
  const [a, , c] = layers();
  setProps('b', { fill: '#FF0000' });
  expect(layers()[0]).toBe(a);
  expect(layers()[2]).toBe(c);
});

test("the design's own colours are offered, the most used first", () => {
  setProps('b', { fill: '#ff0000' });
  expect(designColors(state().canvas)).toEqual(['#000000', '#FFFFFF', '#FF0000']);
});

test('reordering renumbers z', () => {
  reorderLayer('a', Infinity);
  expect(layers().map(({ id, z }) => id + z)).toEqual(['b0', 'c1', 'a2']);
});

test('a layer past the limit is refused by name', () => {
  open(crowdedCanvas(MAX_LAYERS));
  expect(() => duplicateLayer('code')).toThrow('up to 500 layers');
});

test('new text is white on a dark canvas, and its box grows with it in the same step', async () => {
  open(canvasOf([], { background: '#101020' }));
  addLayer({ type: 'text', text: 'One' });
  const [{ id, h, props }] = layers();
  expect(props.color).toBe('#FFFFFF');
  await setProps(id, { text: 'One\nTwo\nThree' });
  expect(layers()[0].h).toBeCloseTo(3 * h);
  undo();
  expect(layers()[0].h).toBe(h);
});

test('a new layer starts in the middle, unless that would cover a code', () => {
  open(canvasOf([]));
  addLayer({ type: 'qr', payload: 'Hello' });
  addLayer({ type: 'text', text: 'Scan me' });
  const [code, text] = layers();
  expect([code.x, code.y]).toEqual([250, 250]);
  expect(Math.max(code.y - text.y - text.h, text.y - code.y - code.h)).toBeGreaterThanOrEqual(0);
});

test("a barcode's box follows its format's proportions", async () => {
  open(canvasOf([box({ id: 'a', type: 'barcode' }, { format: 'code128', payload: 'A' })]));
  await replaceCode('a', { format: 'aztec', payload: 'A', style: { showText: false } });
  expect(layers()[0].w).toBeCloseTo(layers()[0].h);
});

test('a design is animated for as long as a layer has a motion', () => {
  setMotion('a', { type: 'spin', cycles: 1, amount: 1, phase: 0 });
  expect(state().canvas.frames).toBeGreaterThan(1);
  setMotion('a', null);
  expect(state().canvas.frames).toBe(1);
});

describe('drafts', () => {
  test('are kept from the first edit, and read back the same', async () => {
    open(canvasOf([]), 'draft');
    const stop = keepDraftSaved();
    await saveDraft();
    expect(designs.find('draft')).toBeUndefined();
    addLayer({ type: 'shape', shape: 'star' });
    stop();
    await saveDraft();
    expect(designs.find('draft').name).toBe('Poster');
    expect(await readCanvas('draft')).toEqual(state().canvas);
  });

  test('a failed write is reported, and a retry saves it after the design has closed', async () => {
    const stop = keepDraftSaved();
    deleteLayer('a');
    jest.spyOn(storage, 'put').mockRejectedValue(new Error('No space left on device'));
    stop();
    await expect(saveDraft()).rejects.toThrow('could not be saved');
    open(canvasOf([]), 'other');
    jest.restoreAllMocks();
    await useNotices.getState()['design-unsaved'].retry();
    expect((await readCanvas('design')).layers).toHaveLength(2);
    expect(useNotices.getState()['design-unsaved']).toBeUndefined();
  });

  test('a damaged or newer file is named, and left as it is', async () => {
    await storage.put('canvas-new', { version: 2 });
    await storage.put('canvas-bad', { version: 1, canvas: { width: 'wide' } });
    await expect(readCanvas('new')).rejects.toThrow('newer version');
    await expect(readCanvas('bad')).rejects.toThrow('damaged');
    expect(await storage.get('canvas-new')).toEqual({ version: 2 });
  });
});

describe('saved designs', () => {
  const canvas = canvasOf([
    box({ type: 'qr', w: 800, h: 800 }, { payload: 'WIFI:S:Home;P:hunter2;;' }),
    box({ type: 'barcode', hidden: true }, { format: 'code128', payload: 'hunter2' }),
  ]);

  test('can be duplicated, deleted and brought back, with a thumbnail', async () => {
    await saveDesign({ id: 'wifi', name: 'Wi-Fi', canvas });
    await duplicateDesign(designs.find('wifi'));
    const [copy] = designs.all();
    expect(copy.name).toBe('Wi-Fi copy');

    const bringBack = await deleteDesign(copy.id);
    expect(await storage.list()).not.toContain(`canvas-${copy.id}`);
    await bringBack();
    await refreshThumbnail(copy.id);
    expect((await decode(designs.find(copy.id).thumbUri)).text).toContain('hunter2');
  });

  test('a template keeps no payload, in its canvas or in its thumbnail', async () => {
    await saveAsTemplate('Guests', canvas);
    expect(JSON.stringify(await storage.get('templates'))).not.toContain('hunter2');
    expect((await decode(templates.all()[0].thumbUri)).text).toBe('https://example.com');
  });
});
