import { listTemplates } from '../../../services/templates/templates';
import { loadTemplate } from '../../../stores/templateActions';
import { templates } from '../../../stores/templates';
import { filterTemplates, ownEntry } from '../../../utils/templates/templateList';

const own = (id, canvas) => ({
  id,
  name: 'Window sign',
  builtIn: false,
  animated: false,
  category: 'mine',
  thumbUri: 'media/sign.png',
  canvas,
});
const WITH_CODE = {
  width: 500,
  height: 500,
  layers: [{ type: 'qr', x: 0, y: 0, w: 400, h: 400, props: {} }],
};

const found = async (filter) =>
  filterTemplates(await listTemplates(), { query: '', category: null, animated: null, ...filter });

beforeAll(() => templates.load());
afterAll(() => templates.flush());

test('the list opens with one template from each category', async () => {
  const first = (await listTemplates()).slice(0, 16);
  expect(new Set(first.map(({ category }) => category)).size).toBe(16);
});

test('static and animated divide a category between them', async () => {
  const [all, still, moving] = await Promise.all(
    [null, false, true].map((animated) => found({ category: 'wedding', animated })),
  );
  expect(still.length + moving.length).toBe(all.length);
  expect(moving.map(({ id }) => id)).toContain('wedding-save-the-date');
  expect(still.map(({ id }) => id)).toContain('wedding-guest-book');
});

test.each([
  ['wifi', 'wifi-guest-wi-fi'],
  ['CAFE', 'cafe-the-bakery'],
  ["mother's day", 'holiday-mothers-day'],
  ['oysters', 'menu-catch-of-the-day'],
])('searching for %s finds %s', async (query, id) => {
  const results = await found({ query });
  expect(results.map((template) => template.id)).toContain(id);
  expect(results.length).toBeLessThan(40);
});

test("the user's template loads with its defaults filled in, until it is deleted", async () => {
  templates.put(own('sign', WITH_CODE));
  expect(ownEntry(templates.find('sign')).hasQr).toBe(true);
  expect((await loadTemplate('sign')).canvas).toMatchObject({ frames: 1, background: '#FFFFFF' });
  templates.remove('sign');
  await expect(loadTemplate('sign')).rejects.toThrow('This template has been deleted.');
});

test('a damaged template is still listed, and says so when opened', async () => {
  templates.put(own('broken', { width: 'wide' }));
  expect(ownEntry(templates.find('broken')).hasQr).toBe(false);
  await expect(loadTemplate('broken')).rejects.toThrow('The template "Window sign" is damaged.');
});
