// The app's own Metro setup, with each module that rests on native code handed over to Node.
const { existsSync } = require('node:fs');
const { basename, join } = require('node:path');
const config = require('../../metro.config');

const { resolveRequest } = config.resolver;
const services = join(__dirname, '../../services');
const standIn = (name) => join(__dirname, 'guest/natives', `${basename(name, '.js')}.js`);

config.resolver.resolveRequest = (context, name, platform) => {
  const nodeModule = name.match(/^node:(\w+)/)?.[1];
  if (nodeModule) return { type: 'sourceFile', filePath: standIn(nodeModule) };
  const found = resolveRequest(context, name, platform);
  const isNative = found.filePath?.startsWith(services) && existsSync(standIn(found.filePath));
  return isNative ? { ...found, filePath: standIn(found.filePath) } : found;
};

module.exports = config;
