const path = require('node:path');

const { createMetroConfig } = require('../scripts/build/createMetroConfig.cjs');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
