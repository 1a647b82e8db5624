// In Node an asset is its path on disk; see services/assets/readAsset.node.js.
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }),
};
