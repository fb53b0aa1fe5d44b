import { readFileSync } from 'node:fs';
import { namedIconPoints } from '@/scripts/icon-glyphs.mjs';

const FOLDER = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

/** The code point that the app draws for each name. */
export const ICON_POINTS: Record<string, number> = JSON.parse(
  readFileSync(`${FOLDER}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
);

export const keptIconPoints = (): number[] =>
  namedIconPoints(readFileSync(`${FOLDER}/Fonts/MaterialCommunityIcons.ttf`));
