import { once } from '../../utils/once';

// The runtime starts its worker from its own script's address, so it cannot be part of the bundle.
export const loadRuntime = once(async () => {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/generated/ort.wasm.min.js';
    script.onload = resolve;
    script.onerror = () => reject(new Error(`A bundled file is missing: ${script.src}`));
    document.head.append(script);
  });
  Object.assign(globalThis.ort.env.wasm, { proxy: true, numThreads: 1 });
  return globalThis.ort;
});
