import { execFileSync } from 'node:child_process';
import { expect } from './app';

export async function openEditor(app, kind) {
  await app.open('/create');
  await app.tap(kind);
}

/** A choice inside the group with that label, such as a swatch of one colour field. */
export const choiceIn = (page, group, name) =>
  page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name, exact: true })
    .filter({ visible: true });

/** The editor's verdict, with the cause or content under it. */
export const statusOf = (page) => page.getByRole('status').filter({ visible: true }).first();

export const previewOf = (app) => app.button('Enlarge the preview').locator('svg');

/** From an editor or a code's detail: exports in the default format, and comes back. */
export async function exportFile(app, format) {
  await app.tap('Export');
  if (format) await app.option(format).click();
  const file = await app.download('Save to files');
  await app.tap('Close');
  await expect(app.heading('Export')).toBeHidden();
  return file;
}

export const zbarReads = ({ path }) =>
  execFileSync('zbarimg', ['--nodbus', '-q', '--raw', path], { encoding: 'utf8' }).slice(0, -1);

/** Everything that the browser keeps for the app, as text. */
export const storedText = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('qr-code-pdf-tool'));
    const files = () => database.transaction('files').objectStore('files');
    const [names, blobs] = await Promise.all(
      [files().getAllKeys(), files().getAll()].map(resultOf),
    );
    const texts = await Promise.all(blobs.map((blob) => blob.text()));
    const visited = window.navigation.entries().map(({ url }) => url);
    const rest = JSON.stringify([localStorage, sessionStorage, history.state, document.cookie]);
    return [...names, ...texts, ...visited, rest].join('\n');
  });
