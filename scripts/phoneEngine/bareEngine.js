// Stands in for Hermes where it is not installed: Node with no more globals than Hermes has.
// `node bareEngine.js BUNDLE ARGS…`
const { readFileSync, writeFileSync } = require('node:fs');
const { runInThisContext } = require('node:vm');
const { builtin, nodeBuiltin } = require('globals');

const [bundle, ...args] = process.argv.slice(2);

const TypedArray = Object.getPrototypeOf(Uint8Array);
const BEYOND_THE_LANGUAGE = ['TextEncoder', 'TextDecoder', 'atob', 'btoa', 'console'];
const TIMERS = ['setTimeout', 'clearTimeout', 'setImmediate'];

// Phones have a part of Intl, which differs between iOS and Android, so none of it is relied on.
const MISSING = [
  [globalThis, ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'Intl']],
  [Array.prototype, ['toSorted']],
  [ArrayBuffer.prototype, ['resize', 'resizable', 'maxByteLength']],
  [TypedArray.prototype, ['toReversed', 'toSorted', 'with']],
];

const isShared = (name) => name in builtin || [...BEYOND_THE_LANGUAGE, ...TIMERS].includes(name);
const nodeOnly = Object.keys(nodeBuiltin).filter((name) => !isShared(name));

for (const [owner, names] of [...MISSING, [globalThis, nodeOnly]]) {
  for (const name of names) delete owner[name];
}

globalThis.print = (line) => writeFileSync(1, `${line}\n`);
globalThis.hermescli = {
  getScriptArgs: () => args,
  loadFile: (path) => new Uint8Array(readFileSync(path)),
};

runInThisContext(readFileSync(bundle, 'utf8'), { filename: bundle });
