const path = require('node:path');
const { createMetroConfig } = require('../metro.base.config');

const config = createMetroConfig(__dirname);
config.watchFolders.push(path.dirname(__dirname));
config.resolver.assetExts.push('wasm');

module.exports = config;
