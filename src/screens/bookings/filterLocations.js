import { listSignificantWords, splitIntoWords } from '@waslet/core/search/words.js';

/** The `locations` (stops or hotels) in whose name, locality or code every word of `query` starts a word. */
export function filterLocations(locations, query) {
  const significantWords = listSignificantWords(query);
  const queryWords = significantWords.length > 0 ? significantWords : splitIntoWords(query);
  return locations.filter(({ name, locality, originalLocality, code }) => {
    const words = splitIntoWords([name, locality, originalLocality, code].join(' '));
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  });
}
