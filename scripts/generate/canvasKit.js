const { copyFileSync } = require('node:fs');
const { join } = require('node:path');

module.exports = ({ served }) =>
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    join(served, 'canvaskit.wasm'),
  );
