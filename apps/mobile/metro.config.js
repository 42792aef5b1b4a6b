const createMetroConfig = require('./create-metro-config');

const config = createMetroConfig(__dirname);
config.transformer.minifierPath = require.resolve('./metro-minifier.config');

module.exports = config;
