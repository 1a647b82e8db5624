// Gives each route of the web build a page of its own, so that reloading a screen works on a file
// server that has no rewrite rules.
const { copyFileSync, mkdirSync, readdirSync } = require('node:fs');
const { join } = require('node:path');

const site = join(__dirname, '../dist');

const routes = readdirSync(join(__dirname, '../app'), { recursive: true })
  .filter((file) => file.endsWith('.js') && !/_layout|\+/.test(file))
  .map((file) => file.replace(/\(.*\).|(index)?\.js$/g, ''))
  .filter(Boolean);

for (const route of routes) {
  mkdirSync(join(site, route), { recursive: true });
  copyFileSync(join(site, 'index.html'), join(site, route, 'index.html'));
}
