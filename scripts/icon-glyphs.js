const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { appSourceFiles } = require('./app-sources.js');

const ALL_GLYPHS_FILE =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');

/**
 * The code point of each icon whose name stands in quotes anywhere in the app's source.
 * @returns {Record<string, number>}
 */
function namedGlyphs() {
  const source = appSourceFiles()
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(__dirname, '..', path), 'utf8'))
    .join('\n');
  const quoted = new Set(source.match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));
  return Object.fromEntries(Object.entries(require(ALL_GLYPHS_FILE)).filter(([name]) => quoted.has(name)));
}

module.exports = { ALL_GLYPHS_FILE, namedGlyphs };
