// Signed-distance-field glyphs for MapLibre, which loads them in ranges of 256 code points.
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import fontnik from 'fontnik';
import { getCachedFile } from './cache.js';

const RANGE_SIZE = 256;
// No font has glyphs in the UTF-16 surrogate block.
const EMPTY_RANGE_START = 0xd800;
const REGULAR_FONT = '@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf';
const SEMIBOLD_FONT = '@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf';
const FONTS_BY_STACK = { 'Outfit-Regular': REGULAR_FONT, 'Outfit-SemiBold': SEMIBOLD_FONT };

const readFont = (specifier) => readFile(new URL(import.meta.resolve(specifier)));

/** The bytes of the range that begins at code point `start`. The lockfile in the cache key pins the font's version. */
async function renderRange(specifier, start) {
  const entry = { fileName: 'glyphs.pbf', inputPaths: [import.meta.filename], variant: `${specifier}:${start}` };
  const rangePath = await getCachedFile(entry, async () =>
    promisify(fontnik.range)({ font: await readFont(specifier), start, end: start + RANGE_SIZE - 1 }),
  );
  return readFile(rangePath);
}

/** The Set of code points that the map font can draw. All its weights have the same ones. */
export async function readFontCodePoints() {
  const [face] = await promisify(fontnik.load)(await readFont(REGULAR_FONT));
  return new Set(face.points);
}

/**
 * Returns `{ ranges, emptyRangeBytes }`. `ranges` has `{ fontStack, range, bytes }` for every range in which the font
 * has a glyph. The empty range is served for all others, because on phones a missing range fails the whole tile.
 */
export async function buildGlyphs() {
  const starts = new Set([...(await readFontCodePoints())].map((codePoint) => codePoint - (codePoint % RANGE_SIZE)));
  const ranges = [];
  for (const [fontStack, specifier] of Object.entries(FONTS_BY_STACK)) {
    for (const start of starts) {
      ranges.push({
        fontStack,
        range: `${start}-${start + RANGE_SIZE - 1}`,
        bytes: await renderRange(specifier, start),
      });
    }
  }
  return { ranges, emptyRangeBytes: await renderRange(REGULAR_FONT, EMPTY_RANGE_START) };
}
