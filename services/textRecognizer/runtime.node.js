import Module from 'node:module';

export async function loadRuntime() {
  // The runtime starts with import(), which jest's sandbox forbids, so Node's own loader loads it.
  const runtime = new Module().require(require.resolve('onnxruntime-web'));
  runtime.env.wasm.numThreads = 1;
  return runtime;
}
