const { mkdirSync, rmSync } = require('node:fs');
const { basename, join } = require('node:path');

const ASSET_PATTERN = /\.(ttf|otf|onnx|bin|webp)$/;

const assetsAsPaths = {
  name: 'assets-as-paths',
  setup(build) {
    build.onResolve({ filter: ASSET_PATTERN }, ({ path, resolveDir }) => ({
      path: require.resolve(path, { paths: [resolveDir] }),
    }));
    build.onLoad({ filter: ASSET_PATTERN }, ({ path }) => ({
      contents: `module.exports = ${JSON.stringify(path)};`,
    }));
  },
};

/** Bundles a script with the app's modules for Node, choosing `.node.js` adapters. */
async function buildForNode(entry) {
  const folder = join(__dirname, '../../node_modules/.cache/node-build');
  const outfile = join(folder, `${basename(entry, '.js')}-${process.pid}.cjs`);
  mkdirSync(folder, { recursive: true });
  process.on('exit', () => rmSync(outfile, { force: true }));
  await require('esbuild').build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    format: 'cjs',
    platform: 'node',
    packages: 'external',
    resolveExtensions: ['.node.js', '.js', '.json'],
    supported: { 'dynamic-import': false },
    plugins: [assetsAsPaths],
    logLevel: 'error',
  });
  return outfile;
}

module.exports = { ASSET_PATTERN, buildForNode };
