import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';

const FOLDER = resolve('node_modules/.cache/phone-engine');

export const BUNDLE = join(FOLDER, 'engines.js');

export const BYTECODE = join(FOLDER, 'engines.hbc');

export const bundledAssetPath = (location) => join(FOLDER, location);

/** Bundles the engine's jobs and their assets as a release build for a phone does. */
export function bundleEngines() {
  const options = {
    'entry-file': 'scripts/phoneEngine/guest/entry.js',
    platform: 'ios',
    dev: 'false',
    minify: 'false',
    'unstable-transform-profile': 'hermes-stable',
    'bundle-output': BUNDLE,
    'assets-dest': FOLDER,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('npx', ['expo', 'export:embed', ...flags], {
    stdio: ['ignore', process.stderr, process.stderr],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_OVERRIDE_METRO_CONFIG: resolve('scripts/phoneEngine/metro.config.js'),
    },
  });
  if (process.env.HERMES) compileBundle();
}

/** Compiles the bundle with React Native's own Hermes compiler. */
function compileBundle() {
  const system = { darwin: 'osx-bin', linux: 'linux64-bin' }[process.platform];
  const hermesc = resolve('node_modules/hermes-compiler/hermesc', system, 'hermesc');
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-out', BYTECODE, BUNDLE]);
}
