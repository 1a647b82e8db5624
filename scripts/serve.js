// Serves the static web build on this machine only: `node scripts/serve.js [PORT]`.
const { createServer } = require('node:http');
const { join } = require('node:path');
const serve = require('serve-handler');

const options = { public: join(__dirname, '../dist') };

/** Resolves to `{ server, url }`. Port 0 takes any free one. */
function serveBuild(port = 0) {
  const server = createServer((request, response) => serve(request, response, options));
  return new Promise((resolve) => {
    server.listen(port, '127.0.0.1', () =>
      resolve({ server, url: `http://127.0.0.1:${server.address().port}` }),
    );
  });
}

module.exports = { serveBuild };

if (require.main === module)
  serveBuild(Number(process.argv[2] ?? 8080)).then(({ url }) => console.log(url));
