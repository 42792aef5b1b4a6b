// Terser orders its short names by letter frequency, and Metro minifies each module alone, so the
// same code gets different names in each module. With one fixed order, the bundle compresses better.
const minifyWithTerser = require('metro-minify-terser');

const letters = 'etnrisoaulcdfphmgvbyxwkjqzETNRISOAULCDFPHMGVBYXWKJQZ';

function getIdentifier(index) {
  const prefix =
    index < letters.length ? '' : getIdentifier(Math.floor(index / letters.length) - 1);
  return prefix + letters[index % letters.length];
}

module.exports = function minifyModule(options) {
  const mangle = { ...options.config.mangle, nth_identifier: { get: getIdentifier } };
  return minifyWithTerser({ ...options, config: { ...options.config, mangle } });
};
