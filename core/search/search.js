import { getDistanceMetres } from '../geo/distance.js';
import { matchTerm } from './vocabulary.js';
import { isStopWord, splitIntoWords } from './words.js';

// A score is the sum of these points and the weight of the matched name (see searchEntries.js).
const MATCH_POINTS = 100;
const COVERAGE_POINTS = 24;
const FIRST_WORD_POINTS = 6;
const PROXIMITY_POINTS = 8;
const JOINED_NAME_POINTS = 126;
const JOINED_PREFIX_POINTS = 96;
// Each further match with the same kind and name loses these, so that a terminus's bays do not fill the list.
const DUPLICATE_PENALTY_POINTS = 4;

const HALF_PROXIMITY_METRES = 2000;
const CONTEXT_QUALITY_FACTOR = 0.8;
const UNMATCHED_STOP_WORD_QUALITY = 0.8;
const MIN_FUZZY_QUERY_LENGTH = 3;
const MAX_TERM_COUNT = 12;
// How many matches per requested result are ranked again with the duplicate penalty.
const SHORTLIST_FACTOR = 3;

function parseTerms({ vocabulary, documentsByWordId }, words) {
  const isFuzzyQuery = words.join('').length >= MIN_FUZZY_QUERY_LENGTH;
  const hasOnlyStopWords = words.every(isStopWord);
  return words.map((word) => {
    const qualityByWordId = matchTerm(vocabulary, word, { allowsTypo: isFuzzyQuery && word.length > 1 });
    const postingLists = [...qualityByWordId.keys()].map((wordId) => documentsByWordId[wordId]);
    const documentCount = postingLists.reduce((count, documents) => count + documents.length, 0);
    return { qualityByWordId, postingLists, documentCount, isOptional: !hasOnlyStopWords && isStopWord(word) };
  });
}

function getBestQuality({ qualityByWordId }, wordIds) {
  let bestQuality = 0;
  for (const wordId of wordIds) bestQuality = Math.max(bestQuality, qualityByWordId.get(wordId) ?? 0);
  return bestQuality;
}

/** Points for the share of the name that the terms account for, and for matching its first significant word. */
function scoreCoverage({ words }, { wordIds }, terms) {
  let significantCount = 0;
  let matchedCount = 0;
  let points = 0;
  for (const wordId of wordIds) {
    if (isStopWord(words[wordId])) continue;
    significantCount++;
    if (!terms.some(({ qualityByWordId }) => qualityByWordId.has(wordId))) continue;
    matchedCount++;
    if (significantCount === 1) points += FIRST_WORD_POINTS;
  }
  return points + (COVERAGE_POINTS * Math.min(matchedCount, terms.length)) / Math.max(1, significantCount);
}

/** Returns 0 unless every required term matches a word of the document's name or context. */
function scoreDocument(vocabulary, document, terms) {
  let totalQuality = 0;
  for (const term of terms) {
    const quality = Math.max(
      getBestQuality(term, document.wordIds),
      getBestQuality(term, document.contextWordIds) * CONTEXT_QUALITY_FACTOR,
      term.isOptional ? UNMATCHED_STOP_WORD_QUALITY : 0,
    );
    if (quality === 0) return 0;
    totalQuality += quality;
  }
  return (MATCH_POINTS * totalQuality) / terms.length + scoreCoverage(vocabulary, document, terms);
}

function visitWordMatches(index, words, visitMatch) {
  const terms = parseTerms(index, words);
  const [rarestTerm] = terms
    .filter(({ isOptional }) => !isOptional)
    .sort((first, second) => first.documentCount - second.documentCount);
  for (const documents of rarestTerm.postingLists) {
    for (const document of documents) {
      const score = scoreDocument(index.vocabulary, document, terms);
      if (score > 0) visitMatch(document, score);
    }
  }
}

/** Matches names whose word boundaries differ from the query's: "taxbiex" for Ta’ Xbiex, "marsa xlokk" for Marsaxlokk. */
function visitJoinedMatches({ documentsByInitial }, words, visitMatch) {
  const joinedQuery = words.join('');
  if (joinedQuery.length < MIN_FUZZY_QUERY_LENGTH && words.length === 1) return;
  for (const document of documentsByInitial.get(joinedQuery[0]) ?? []) {
    if (!document.joinedName.startsWith(joinedQuery)) continue;
    visitMatch(document, document.joinedName === joinedQuery ? JOINED_NAME_POINTS : JOINED_PREFIX_POINTS);
  }
}

function compareMatches(first, second) {
  return second.score - first.score || first.document.entryOrder - second.document.entryOrder;
}

function penaliseDuplicates(sortedMatches) {
  const countByName = new Map();
  return sortedMatches.map((match) => {
    const key = `${match.document.entry.kind} ${match.document.joinedName}`;
    const duplicateCount = countByName.get(key) ?? 0;
    countByName.set(key, duplicateCount + 1);
    return { ...match, score: match.score - duplicateCount * DUPLICATE_PENALTY_POINTS };
  });
}

function scoreProximity(distanceMetres) {
  return PROXIMITY_POINTS / (1 + (distanceMetres ?? HALF_PROXIMITY_METRES) / HALF_PROXIMITY_METRES);
}

/**
 * Returns the best `limit` matches of `text` as `[{ entry, matchedName, distanceMetres }]`. `near` is an optional point
 * that favours entries close to it; `distanceMetres` is null without it, and for routes.
 */
export function findMatches(index, text, { near, limit }) {
  const words = splitIntoWords(text).slice(0, MAX_TERM_COUNT);
  if (words.length === 0) return [];

  const bestMatchByEntry = new Map();
  function recordMatch(document, textScore) {
    const { entry, weight } = document;
    const distanceMetres = near && entry.point ? getDistanceMetres(near, entry.point) : null;
    const score = textScore + weight + scoreProximity(distanceMetres);
    if (score > (bestMatchByEntry.get(entry)?.score ?? 0))
      bestMatchByEntry.set(entry, { document, score, distanceMetres });
  }
  visitWordMatches(index, words, recordMatch);
  visitJoinedMatches(index, words, recordMatch);

  const shortlist = [...bestMatchByEntry.values()].sort(compareMatches).slice(0, limit * SHORTLIST_FACTOR);
  return penaliseDuplicates(shortlist)
    .sort(compareMatches)
    .slice(0, limit)
    .map(({ document, distanceMetres }) => ({ entry: document.entry, matchedName: document.text, distanceMetres }));
}
