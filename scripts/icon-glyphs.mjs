import { readFileSync } from 'node:fs';
import { create as readFont } from 'fontkit';
import { appSourceFiles } from './app-sources.js';

/**
 * The code point of each icon in the font whose name stands in quotes anywhere in the app's source.
 * @param {Buffer} fontFile
 * @returns {number[]}
 */
export function namedIconPoints(fontFile) {
  const source = appSourceFiles()
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  const quoted = new Set(source.match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));
  const font = readFont(fontFile);
  return font.characterSet.filter((point) => quoted.has(font.glyphForCodePoint(point).name));
}
