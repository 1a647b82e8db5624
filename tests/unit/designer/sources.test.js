import { canvasScene } from '../../../services/design/canvasScene';
import { saveCode } from '../../../stores/codeActions';
import { loadDesign } from '../../../stores/designSources';
import { findCodes } from '../../../utils/scene/nodes';
import { freshStart } from '../../support/freshStart';

const TEMPLATE = 'menu-pizza-and-pasta';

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
