// What React Native and Expo add to Hermes and needs no native code.
import structuredClone from '@ungap/structured-clone';
import { DOMException } from 'expo/src/winter/DOMException';
import { URL, URLSearchParams } from 'expo/src/winter/url';
import { hostModule } from './host';

const { log } = hostModule('runner');
const logAsText = (...parts) => log(parts.map((part) => part?.stack ?? String(part)).join(' '));

Object.assign(globalThis, {
  window: globalThis,
  self: globalThis,
  // React Native's event classes look for native feature flags here, and manage without.
  nativeModuleProxy: {},
  navigator: { product: 'ReactNative' },
  console: { log: logAsText, info: logAsText, warn: logAsText, error: logAsText },
  performance: { now: Date.now },
  queueMicrotask: (work) => void Promise.resolve().then(work),
  structuredClone,
  DOMException,
  URL,
  URLSearchParams,
});

// These load only once the globals above are there.
globalThis.AbortController =
  require('../../../node_modules/react-native/src/private/webapis/dom/abort-api/AbortController').AbortController;
globalThis.AbortSignal =
  require('../../../node_modules/react-native/src/private/webapis/dom/abort-api/AbortSignal').AbortSignal_public;
Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');
