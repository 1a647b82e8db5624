import { GRADIENTS } from '../../../constants/swatches';
import { checkScene } from '../../../services/scanCheck/scanCheck';
import { codeScene } from '../../../utils/codes/codeScene';
import { compose, rotation, scaling, translation } from '../../../utils/scene/matrix';
import {
  backgroundNode,
  fitScene,
  groupNode,
  pathNode,
  rectPath,
} from '../../../utils/scene/nodes';
import { barcodeCases, storedPicture } from '../../support/sampleCodes';

const SCANS = { scans: true, problems: [] };
const warns = (cause) => ({ scans: false, problems: [expect.stringContaining(cause)] });

const qr = (style, payload = 'https://example.com/menu') =>
  codeScene({ format: 'qr', payload, style });

describe('a code by itself', () => {
  test.each([
    {},
    { fg: '#FF0000' },
    { transparentBg: true },
    { margin: 10, moduleShape: 'dot', eyeShape: 'drop' },
    ...GRADIENTS.map(({ from, to }) => ({ gradient: { from, to, angle: 45 } })),
  ])('scans with %j', async (style) => {
    expect(await checkScene(await qr(style))).toEqual(SCANS);
  });

  test.each([
    [{ fg: '#969696' }, 'foreground has too little contrast with the background (2.9:1'],
    [{ gradient: { from: '#FFD60A', to: '#000000', angle: 0 } }, 'gradient’s start'],
    [{ gradient: { from: '#000000', to: '#FFD60A', angle: 0 } }, 'gradient’s end'],
    [{ eyeColor: '#EEEEEE' }, 'eye colour'],
    [{ fg: '#FFFFFF', bg: '#000000' }, 'light code on a dark background'],
    [{ fg: '#FFFFFF', transparentBg: true }, 'what is behind it'],
    [{ margin: 3 }, 'margin is under 4'],
    [{ margin: 0, transparentBg: true }, 'margin is under 4'],
    [{ eyeShape: 'circle' }, 'circle eyes'],
    [{ eyeShape: 'leaf' }, 'leaf eyes'],
  ])('may not scan with %j', async (style, cause) => {
    expect(await checkScene(await qr(style))).toEqual(warns(cause));
  });

  test('scans at a contrast of just 3:1, with a logo, and at the largest size', async () => {
    expect(await checkScene(await qr({ fg: '#949494' }))).toEqual(SCANS);
    expect(await checkScene(await qr({ logoUri: await storedPicture() }))).toEqual(SCANS);
    expect(await checkScene(await qr({ ecLevel: 'L' }, 'x'.repeat(2953)))).toEqual(SCANS);
  });

  test.each(barcodeCases())('scans as $format $typed', async ({ format, typed }) => {
    expect(await checkScene(await codeScene({ format, payload: typed }))).toEqual(SCANS);
  });

  test('scans as an EAN-13 that readers report as UPC-A', async () => {
    const scene = await codeScene({ format: 'ean13', payload: '0036000291452' });
    expect(await checkScene(scene)).toEqual(SCANS);
  });

  test.each([
    [{ format: 'itf', payload: '1234' }, 'under 6 characters'],
    [{ format: 'codabar', payload: '1' }, 'under 4 characters'],
    [{ format: 'ean8', payload: '9638507', style: { fg: '#E11D2E' } }, 'reddish bars'],
  ])('may not scan as %j', async (code, cause) => {
    expect(await checkScene(await codeScene(code))).toEqual(warns(cause));
  });

  test('is judged at the size and quality of its export', async () => {
    const scene = await qr({}, 'x'.repeat(2000));
    expect(await checkScene(scene, { size: 256 })).toEqual(warns('too few pixels'));
    expect(await checkScene(scene, { size: 1024, jpegQuality: 60 })).toEqual(SCANS);
  });
});

describe('a code in a design', () => {
  const box = { x: 200, y: 200, width: 600, height: 600 };
  const cover = (side, fill) =>
    pathNode(rectPath(500 - side / 2, 500 - side / 2, side, side), { fill });
  const aboutMiddle = (matrix) => compose(translation(500, 500), matrix, translation(-500, -500));

  async function check({ style, page = '#FFFFFF', under = [], over = [], ...group }) {
    const code = groupNode([fitScene(await qr(style), box)], group);
    const nodes = [backgroundNode(1000, 1000, page), ...under, code, ...over];
    return checkScene({ width: 1000, height: 1000, nodes });
  }

  test('scans when turned, or slightly covered', async () => {
    expect(await check({ page: '#101030', matrix: aboutMiddle(rotation(30)) })).toEqual(SCANS);
    expect(await check({ over: [cover(40, '#FF0000')] })).toEqual(SCANS);
  });

  test('needs no margin of its own on a light card that is wide enough', async () => {
    const onCard = (side) =>
      check({
        style: { margin: 0, transparentBg: true },
        page: '#101030',
        under: [cover(side, '#FFF6DE')],
      });
    expect(await onCard(820)).toEqual(SCANS);
    expect((await onCard(620)).scans).toBe(false);
    expect(await check({ style: { margin: 1 }, page: '#101030' })).toEqual(warns('margin'));
  });

  test.each([
    ['covered', { over: [cover(300, '#FF0000')] }, 'Uncover the code'],
    ['faded', { opacity: 0.3 }, 'faded'],
    ['mirrored', { matrix: aboutMiddle(scaling(-1, 1)) }, 'mirrored'],
    ['off the edge', { matrix: translation(450, 0) }, 'off the edge'],
    ['dark on dark', { style: { transparentBg: true }, page: '#101030' }, 'what is behind it'],
  ])('may not scan when %s', async (_, design, cause) => {
    expect(await check(design)).toEqual(warns(cause));
  });

  test('without codes has nothing to warn of', async () => {
    expect(await checkScene({ width: 10, height: 10, nodes: [] })).toEqual(SCANS);
  });
});
