const { mkdtempSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { test: base, expect } = require('@playwright/test');
const { serveBuild } = require('../../../scripts/serve');
const { writeCameraFrame } = require('./camera');
const { launchOptions } = require('./chromium');

const DOUBLE_TAP_MS = 400;

/** What a user does. Screens below the top one stay in the page, so only visible things are found. */
function userOf(page, cameraFile, testInfo) {
  const byRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  const button = (name) => byRole('button', name);
  const tappedAt = new Map();

  // The app ignores a double tap, and a script can come back to a button that quickly.
  async function tap(name) {
    const pause = (tappedAt.get(name) ?? 0) + DOUBLE_TAP_MS - Date.now();
    if (pause > 0) await page.waitForTimeout(pause);
    await button(name).click();
    tappedAt.set(name, Date.now());
  }

  return {
    button,
    option: (name) => byRole('radio', name),
    toggle: (name) => byRole('switch', name),
    heading: (name) => byRole('heading', name),
    text: (text) => page.getByText(text).filter({ visible: true }).last(),
    field: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last(),
    tap,
    tab: (name) => byRole('tab', name).click(),

    /** Starts the app, or restarts it with what it has stored. */
    async open(path = '/') {
      await page.goto(path);
      await page.getByRole('button').filter({ visible: true }).first().waitFor();
    },

    /** Puts a picture before the camera. It is seen the next time the camera starts. */
    showCamera: (picture, options) => writeCameraFrame(cameraFile, picture, options),

    /** Taps a button that opens a picker, and picks paths or `{ name, mimeType, buffer }`s. */
    async pick(name, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(name)]);
      await chooser.setFiles(files);
    },

    /** Taps a button, and returns the file it saves as `{ name, path, bytes }`. */
    async download(name) {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 120_000 }),
        tap(name),
      ]);
      const path = testInfo.outputPath(`${Date.now()}`, download.suggestedFilename());
      await download.saveAs(path);
      return { name: download.suggestedFilename(), path, bytes: readFileSync(path) };
    },
  };
}

const test = base.extend({
  cameraFile: [
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'camera-'));
      await provide(join(folder, 'frame.y4m'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ cameraFile }, provide) => provide(launchOptions(cameraFile)),
    { scope: 'worker' },
  ],
  site: [
    async ({}, provide) => {
      const { server, url } = await serveBuild();
      await provide(url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site),

  /** Every test also shows that the app throws nothing and calls no other host. */
  app: async ({ page, context, site, cameraFile }, provide, testInfo) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    await context.route(
      (url) => url.origin !== site,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await writeCameraFrame(cameraFile);
    await provide(userOf(page, cameraFile, testInfo));
    expect(faults).toEqual([]);
  },
});

module.exports = { test, expect };
