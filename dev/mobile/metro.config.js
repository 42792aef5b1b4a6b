const createMetroConfig = require('@penpal/mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
