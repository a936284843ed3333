const { createMetroConfig } = require('./scripts/build/createMetroConfig.cjs');

module.exports = createMetroConfig(__dirname);
