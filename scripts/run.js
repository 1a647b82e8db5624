// Runs a script that imports the app's modules: `node scripts/run.js SCRIPT [ARGS]`.
// The script's default export is called with the arguments.
const { buildForNode } = require('./lib/nodeBuild');

const [entry, ...args] = process.argv.slice(2);

buildForNode(entry)
  .then((bundle) => require(bundle).default(...args))
  .catch((error) => {
    console.error(error);
    process.exit(1);
  });
