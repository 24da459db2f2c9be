// A document's score is its text score, plus its weight (see searchEntries.js), plus its proximity score.
// A query is `{ requiredTerms, optionalTerms }`, and each term has `qualityByWordId` from matchTerm.
import { getDistanceMetres } from '../geo/distance.js';
import { isStopWord } from './words.js';

const MATCH_POINTS = 100;
const COVERAGE_POINTS = 24;
const FIRST_WORD_POINTS = 6;
const OPTIONAL_TERM_POINTS = 6;
const JOINED_NAME_POINTS = 126;
const JOINED_PREFIX_POINTS = 80;
export const MAX_PROXIMITY_POINTS = 10;

const HALF_PROXIMITY_METRES = 2000;
const CONTEXT_QUALITY_FACTOR = 0.9;

function getBestQuality({ qualityByWordId }, wordIds) {
  let bestQuality = 0;
  for (let index = 0; index < wordIds.length; index++) {
    const quality = qualityByWordId.get(wordIds[index]);
    if (quality > bestQuality) bestQuality = quality;
  }
  return bestQuality;
}

function rateTerm(term, { wordIds, contextWordIds }) {
  return Math.max(getBestQuality(term, wordIds), getBestQuality(term, contextWordIds) * CONTEXT_QUALITY_FACTOR);
}

/** Points for the share of the name that `terms` account for, and for matching its first significant word. */
function scoreCoverage({ words }, { wordIds }, terms) {
  const qualities = wordIds
    .filter((wordId) => !isStopWord(words[wordId]))
    .map((wordId) => Math.max(...terms.map(({ qualityByWordId }) => qualityByWordId.get(wordId) ?? 0)));
  if (qualities.length === 0) return 0;
  // A term that matches several words of the name accounts for only one of them.
  const totalQuality = Math.min(
    qualities.reduce((sum, quality) => sum + quality),
    Math.max(...qualities) * terms.length,
  );
  return FIRST_WORD_POINTS * qualities[0] + (COVERAGE_POINTS * totalQuality) / qualities.length;
}

/** Returns 0 unless every required term matches a word of the document's name or context. */
export function scoreWords(vocabulary, document, { requiredTerms, optionalTerms }) {
  let quality = 1;
  for (const term of requiredTerms) {
    quality *= rateTerm(term, document);
    if (quality === 0) return 0;
  }
  const optionalPoints = optionalTerms.reduce((sum, term) => sum + OPTIONAL_TERM_POINTS * rateTerm(term, document), 0);
  return MATCH_POINTS * quality + scoreCoverage(vocabulary, document, requiredTerms) + optionalPoints;
}

/** An upper bound of scoreWords for a document that one of the required terms matches with `quality`. */
export function getMaxWordScore(quality, { requiredTerms, optionalTerms }) {
  const coveragePoints = (COVERAGE_POINTS + FIRST_WORD_POINTS) * (requiredTerms.length === 1 ? quality : 1);
  return MATCH_POINTS * quality + coveragePoints + OPTIONAL_TERM_POINTS * optionalTerms.length;
}

/** Matches regardless of word boundaries: "taxbiex" for Ta’ Xbiex, "marsa xlokk" for Marsaxlokk. */
export function scoreJoinedName({ joinedName }, joinedQuery) {
  if (!joinedName.startsWith(joinedQuery)) return 0;
  return joinedName === joinedQuery ? JOINED_NAME_POINTS : JOINED_PREFIX_POINTS;
}

/** Without a position to compare, an entry gets half the points. */
export function scoreProximity({ point }, near) {
  const distanceMetres = near && point ? getDistanceMetres(near, point) : HALF_PROXIMITY_METRES;
  return MAX_PROXIMITY_POINTS / (1 + distanceMetres / HALF_PROXIMITY_METRES);
}
