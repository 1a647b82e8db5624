import { canvasScene } from '../../../services/design/canvasScene';
import { saveCode } from '../../../stores/codeActions';
import { loadDesign } from '../../../stores/designSources';
import { qrStyleOf } from '../../../utils/canvas/withCode';
import { findCodes } from '../../../utils/scene/nodes';
import { freshStart } from '../../support/freshStart';

const TEMPLATE = 'menu-pizza-and-pasta';
const OTHER_TEMPLATE = 'wifi-free-wi-fi';

async function textsWith(source, code) {
  const { id } = await saveCode({ style: {}, ...code });
  const { canvas } = await loadDesign({ ...source, code: id });
  return findCodes(await canvasScene(canvas)).map(({ text }) => text);
}

beforeAll(freshStart);

test("a saved QR code fills a template's own", async () => {
  expect(await textsWith({ template: TEMPLATE }, { format: 'qr', payload: 'Hello' })).toEqual([
    'Hello',
  ]);
});

test('a code keeps its look in its own template, and its logo and level in another', async () => {
  const style = { fg: '#112233', logoUri: 'media/logo.png', ecLevel: 'L' };
  const { id } = saveCode({ format: 'qr', payload: 'Hello', style, templateId: TEMPLATE });
  const styleIn = async (template, code) =>
    qrStyleOf((await loadDesign({ template, code })).canvas);
  expect(await styleIn(TEMPLATE, id)).toMatchObject(style);
  expect(await styleIn(OTHER_TEMPLATE, id)).toMatchObject({
    ...style,
    fg: (await styleIn(OTHER_TEMPLATE)).fg,
  });
});

test('a saved code that has no place waiting becomes a new layer', async () => {
  const barcode = { format: 'code128', payload: 'Box-7' };
  expect(await textsWith({ size: { width: 600, height: 400 } }, barcode)).toEqual(['Box-7']);
  expect(await textsWith({ template: TEMPLATE }, barcode)).toEqual([
    'https://example.com',
    'Box-7',
  ]);
});

test('a design that is gone says so', async () => {
  await expect(loadDesign({ id: 'gone' })).rejects.toThrow('no longer in the Library');
});
