import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));

function read(folder, name) {
  const path = readdirSync(join(project, folder), { recursive: true }).find((file) =>
    file.endsWith(name),
  );
  return readFileSync(join(project, folder, path), 'utf8');
}

// Generating the native projects needs no SDK.
beforeAll(() => {
  for (const path of ['package.json', 'app.config.js', 'plugins', 'assets/images']) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    APP_VARIANT: '',
  };
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: project, env, stdio: 'pipe' });
});

afterAll(() => rmSync(project, { recursive: true }));

test('an Android release has no network, microphone or location, and no backup', () => {
  const manifest = read('android/app/src/main', 'AndroidManifest.xml');
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
  ];
  const namesWhere = (isRemoved) =>
    permissions
      .filter(([, , rest]) => rest.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name);
  expect(namesWhere(true)).toEqual(expect.arrayContaining(['INTERNET', 'RECORD_AUDIO']));
  expect(['CAMERA', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']).toEqual(
    expect.arrayContaining(namesWhere(false)),
  );
  expect(manifest).toContain('android:allowBackup="false"');
});

test('an iOS release asks for no microphone or location, and stays out of backups', () => {
  const info = read('ios', '/Info.plist');
  expect(info).toContain('NSCameraUsageDescription');
  expect(info).not.toMatch(/NSMicrophone|NSLocation/);
  expect(read('ios', 'AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*isExcludedFromBackup = true/,
  );
});
