import fc from 'fast-check';
import { designSubject } from '../../../services/design/designSubject';
import { checkExport } from '../../../services/export/checkExport';
import { codeScene } from '../../../utils/codes/codeScene';
import { codeSubject } from '../../../utils/codes/codeSubject';
import {
  exportSchema,
  formatChanges,
  initialValues,
  pageChanges,
  unitChanges,
} from '../../../utils/export/exportForm';
import { safeFileName } from '../../../utils/export/fileNames';
import { gifEstimate } from '../../../utils/export/preview';
import { backgroundNode, fitScene, pathNode, rectPath } from '../../../utils/scene/nodes';
import { stillSubject } from '../../support/sampleScenes';

const QR = { format: 'qr', payload: 'https://example.com' };
const DENSE = { format: 'qr', payload: 'Lorem ipsum, dolor sit amet. '.repeat(40) };
const SQUARE = { width: 10, height: 10, nodes: [backgroundNode(10, 10, '#FFFFFF')] };

describe('file names', () => {
  test.each([
    ['Menu', 'Menu.png'],
    ['menu.PNG', 'menu.png'],
    ['../../etc/passwd', 'etc passwd.png'],
    ['https://example.com/a?b=1#c', 'https example.com a b=1 c.png'],
    ['Чай 茶 🍵', 'Чай 茶 🍵.png'],
    ['photo\u202Egnp.exe', 'photognp.exe.png'],
    ['CON', 'CON_.png'],
    [' ... ', 'Untitled.png'],
    [undefined, 'Untitled.png'],
  ])('%j becomes %j', (name, expected) => expect(safeFileName(name, 'png')).toBe(expected));

  test('any text gives one short, visible name that stays as it is', () => {
    const anyUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
    const text = fc.oneof(
      fc.string({ unit: anyUnit, maxLength: 400, size: 'max' }),
      fc.string({ unit: fc.constantFrom(...'./\\: a🍵'), maxLength: 200, size: 'max' }),
    );
    fc.assert(
      fc.property(text, (typed) => {
        const name = safeFileName(typed, 'pdf');
        expect(name).toMatch(/^[^. ][^\\/:*?"<>|#%\n\0]*\.pdf$/);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(125);
        expect(() => encodeURIComponent(name)).not.toThrow();
      }),
    );
  });
});

describe('the form', () => {
  const start = initialValues({ name: 'Menu' }, SQUARE, 'png');
  const read = (changes) =>
    exportSchema({ ...start, ...changes }, SQUARE).safeParse({ ...start, ...changes });

  test('starts from the default format, if the subject has it, and from GIF if it moves', () => {
    expect(initialValues({}, SQUARE, 'svg')).toMatchObject({ format: 'svg', size: '1024' });
    expect(initialValues({ formats: ['png', 'svg'] }, SQUARE, 'jpeg').format).toBe('png');
    expect(initialValues({ frames: 2 }, SQUARE, 'svg')).toMatchObject({
      format: 'gif',
      size: '512',
    });
  });

  test('suggests a short name for a code that is titled by its link', () => {
    const name = `https://www.example.com/${'menu/'.repeat(50)}`;
    expect(initialValues({ name }, SQUARE, 'png').name).toBe(
      'example.com menu menu menu menu menu men',
    );
  });

  test('starts transparent only if the scene has no background', () => {
    expect(start.transparent).toBe(false);
    expect(initialValues({}, { ...SQUARE, nodes: [] }, 'png').transparent).toBe(true);
  });

  test('a chosen size outlasts a change of format', () => {
    expect(formatChanges({}, start, 'gif').size).toBe('512');
    expect(formatChanges({}, { ...start, size: '300' }, 'gif').size).toBe('300');
  });

  test('a design starts at its size on paper, or filling the page; a code at 80 mm', () => {
    const onPaper = (subject, scene, page, changes) =>
      pageChanges(subject, scene, { ...initialValues(subject, scene, 'pdf'), ...changes }, page);
    const [card, a4] = [
      [1050, 600],
      [1754, 1240],
    ].map(([width, height]) => ({ width, height, nodes: [] }));
    const design = (size) => designSubject('Design', size);
    expect(initialValues(design(a4), a4, 'pdf').size).toBe('842');
    expect(onPaper(design(card), card, 'a4').printSize).toBe('88.9');
    expect(onPaper(design(SQUARE), SQUARE, 'letter').printSize).toBe('205.9');
    expect(onPaper(design(SQUARE), SQUARE, 'a4', { printSize: '50' })).toEqual({ page: 'a4' });
    expect(onPaper({}, SQUARE, 'a4').printSize).toBe('80');
  });

  test.each(['', '255', '4097', '1e3', '512.5', '-300', 'big'])('size %j is refused', (size) => {
    expect(read({ size }).error.issues[0].message).toBe(
      'Enter a whole number from 256 to 4096 px.',
    );
  });

  test('a printed size takes a comma, inches, and the limits of its paper', () => {
    const paper = { format: 'pdf', page: 'a4', size: 'hidden' };
    expect(read({ ...paper, printSize: '42,5' }).data.printMm).toBe(42.5);
    expect(read({ ...paper, printSize: '2', unit: 'in' }).data.printMm).toBe(50.8);
    expect(read({ ...paper, printSize: '201' }).error.issues[0].message).toBe(
      'Enter a length from 5 to 200 mm.',
    );
    expect(unitChanges({ printSize: '50.8', unit: 'mm' }, 'in')).toEqual({
      unit: 'in',
      printSize: '2',
    });
  });

  test('only a GIF larger than the usual gets an estimate, which grows with it', () => {
    const estimate = (size) => gifEstimate(SQUARE, { format: 'gif', size }, { frames: 24 });
    expect(estimate(512)).toBeUndefined();
    expect(estimate(1024)).toMatch(/about \d+ seconds/);
    expect(estimate(4096)).toMatch(/about \d+ minutes/);
  });
});

describe('the scan check', () => {
  const check = (code, options) =>
    checkExport(codeSubject('code', code), { size: 1024, jpegQuality: 90, ...options });

  async function design(side, extra = []) {
    const code = fitScene(await codeScene(DENSE), { x: 10, y: 10, width: side, height: side });
    return {
      width: 1000,
      height: 1000,
      nodes: [backgroundNode(1000, 1000, '#FFFFFF'), code, ...extra],
    };
  }

  test('offers a size that works', async () => {
    const { fix } = await check(DENSE, { format: 'png', size: 256 });
    expect(fix).toEqual({ label: 'Use 1024 px', changes: { size: '1024' } });
    expect((await check(DENSE, { format: 'png', size: 1024 })).problems).toEqual([]);
  });

  test('says so when no size would do', async () => {
    const verdict = await checkExport(stillSubject(await design(50)), {
      format: 'png',
      size: 4096,
    });
    expect(verdict.problems[0]).toMatch('Make the code larger in the design');
    expect(verdict.fix).toBeUndefined();
  });

  test('warns of a print too small, in the chosen unit, and offers one that is not', async () => {
    const paper = { format: 'pdf', page: 'a4', unit: 'mm' };
    const { problems, fix } = await check(QR, { ...paper, printMm: 10 });
    expect(problems).toEqual(['Printed this small, the code is too fine to scan. It needs 14 mm.']);
    expect(
      (await check(QR, { ...paper, printMm: Number(fix.changes.printSize) })).problems,
    ).toEqual([]);
    expect((await check(QR, { ...paper, printMm: 10, unit: 'in' })).fix.label).toBe('Use 0.552 in');
  });

  test('allows for JPEG quality', async () => {
    const pale = { ...DENSE, style: { fg: '#E0457B', moduleShape: 'dot' } };
    const jpeg = { format: 'jpeg', size: 400 };
    expect((await check(pale, jpeg)).problems).toEqual([]);
    expect((await check(pale, { ...jpeg, jpegQuality: 10 })).fix.changes).toEqual({
      jpegQuality: 90,
    });
  });

  test('allows for a background that the export drops', async () => {
    const white = { ...QR, style: { fg: '#FFFFFF', bg: '#000000' } };
    const { problems } = await check(white, { format: 'png', transparent: true });
    expect(problems).not.toEqual((await check(white, { format: 'png' })).problems);
    expect(problems).not.toEqual([]);
  });

  test('looks at later frames of a GIF, and at the first alone for a still', async () => {
    const cover = pathNode(rectPath(100, 100, 700, 700), { fill: '#FF0000' });
    const subject = { frames: 8, sceneAt: (frame) => design(900, frame >= 4 ? [cover] : []) };
    const problemsAs = async (format) =>
      (await checkExport(subject, { format, size: 1024 })).problems;
    expect(await problemsAs('gif')).toEqual([expect.stringMatching(/^In frame 5: /)]);
    expect(await problemsAs('png')).toEqual([]);
  });

  test('passes a picture with no code', async () => {
    expect(await checkExport(stillSubject(SQUARE), { format: 'png', size: 256 })).toEqual({
      problems: [],
    });
  });
});
