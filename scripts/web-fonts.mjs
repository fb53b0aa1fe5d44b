import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { namedIconPoints } from './icon-glyphs.mjs';

const ICONS = 'MaterialCommunityIcons';
const LATIN = [
  [0x20, 0x17f],
  [0x2000, 0x22ff],
];
/** Greek, Cyrillic, Vietnamese and the rest of Roboto. Scripts that it lacks show in the system's font. */
const BEYOND_LATIN = [
  [0x180, 0x1fff],
  [0x2300, 0xffff],
];

const pointsIn = (ranges) =>
  ranges.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, index) => first + index));

/** A part with `ranges` is fetched only when a page shows one of its characters. */
function partsOf(family, font) {
  if (family === ICONS) return [{ family, points: namedIconPoints(font), isPreloaded: true }];
  return [
    { family, points: pointsIn(LATIN), ranges: LATIN, isPreloaded: true },
    { family, points: pointsIn(BEYOND_LATIN), ranges: BEYOND_LATIN },
  ];
}

async function writeSubset(folder, font, { family, points }) {
  const text = points.map((point) => String.fromCodePoint(point)).join('');
  const subset = await subsetFont(font, text, {
    targetFormat: 'woff2',
    noHinting: true,
    notdefOutline: true,
  });
  // The server lets browsers keep a file with a hash in its name for ever.
  const url = `/fonts/${family}.${createHash('sha256').update(subset).digest('hex').slice(0, 32)}.woff2`;
  await writeFile(join(folder, url), subset);
  return url;
}

function fontFace({ family, url, ranges }) {
  const range = ranges.map(([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`).join(',');
  return `@font-face{font-family:"${family}";src:url("${url}");unicode-range:${range}}`;
}

/** The app finds the icons by this id, and loads them through expo-font as @expo/vector-icons requires. */
function preloadLink({ family, url }) {
  const id = family === ICONS ? ' id="icon-font"' : '';
  return `<link${id} rel="preload" href="${url}" as="font" type="font/woff2" crossorigin>`;
}

/** Replaces the export's whole fonts with WOFF2 subsets, which the page fetches beside its script. */
export async function slimFonts(folder) {
  await mkdir(join(folder, 'fonts'), { recursive: true });
  const faces = [];
  for (const name of (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.ttf'))) {
    const font = await readFile(join(folder, name));
    for (const part of partsOf(basename(name).split('.')[0], font))
      faces.push({ ...part, url: await writeSubset(folder, font, part) });
    await rm(join(folder, name));
  }
  const preloads = faces.filter((face) => face.isPreloaded).map(preloadLink);
  const textFaces = faces.filter((face) => face.family !== ICONS).map(fontFace);
  const sheet = `<style>${textFaces.join('')}</style>`;
  const page = join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', `${preloads.join('')}${sheet}</head>`));
}
