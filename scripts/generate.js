// Writes what is derived from installed packages and too large to commit.
// Each file in scripts/generate/ exports one step, given the folders to write in.
const { mkdirSync, readdirSync } = require('node:fs');
const { join } = require('node:path');

const folders = {
  bundled: join(__dirname, '../generated'),
  served: join(__dirname, '../public/generated'),
};

async function generate() {
  Object.values(folders).forEach((folder) => mkdirSync(folder, { recursive: true }));
  const steps = readdirSync(join(__dirname, 'generate')).filter((file) => file.endsWith('.js'));
  for (const step of steps) await require(`./generate/${step}`)(folders);
}

generate().catch((error) => {
  console.error(error);
  process.exit(1);
});
