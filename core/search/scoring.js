// A document's score is its text score, plus its weight (see searchEntries.js), plus its proximity score.
// A query is `{ requiredTerms, optionalTerms }`, and each term has the `qualities` from matchTerm.
// These functions run for thousands of documents per keystroke, so they use index loops and do not allocate.
import { getDistanceMetres } from '../geo/distance.js';

const MATCH_POINTS = 100;
const COVERAGE_POINTS = 24;
const FIRST_WORD_POINTS = 6;
const OPTIONAL_TERM_POINTS = 6;
export const JOINED_NAME_POINTS = 134;
const JOINED_PREFIX_POINTS = 80;
export const MAX_PROXIMITY_POINTS = 10;

const HALF_PROXIMITY_METRES = 2000;
const CONTEXT_QUALITY_FACTOR = 0.9;

function getBestQuality({ qualities }, wordIds) {
  let bestQuality = 0;
  for (let index = 0; index < wordIds.length; index++) {
    if (qualities[wordIds[index]] > bestQuality) bestQuality = qualities[wordIds[index]];
  }
  return bestQuality;
}

function rateTerm(term, { name, context }) {
  return Math.max(getBestQuality(term, name.wordIds), getBestQuality(term, context.wordIds) * CONTEXT_QUALITY_FACTOR);
}

/** Points for the share of the name's significant words that `terms` account for, and for beginning as the name does. */
function scoreCoverage({ significantWordIds }, terms) {
  if (significantWordIds.length === 0) return 0;
  let totalQuality = 0;
  for (let index = 0; index < terms.length; index++) {
    totalQuality += getBestQuality(terms[index], significantWordIds);
  }
  const coverage = totalQuality / Math.max(significantWordIds.length, terms.length);
  return COVERAGE_POINTS * coverage + FIRST_WORD_POINTS * terms[0].qualities[significantWordIds[0]];
}

/** Returns 0 unless every required term matches a word of the document's name or context. */
export function scoreWords(document, { requiredTerms, optionalTerms }) {
  let quality = 1;
  for (let index = 0; index < requiredTerms.length; index++) {
    quality *= rateTerm(requiredTerms[index], document);
    if (quality === 0) return 0;
  }
  let score = MATCH_POINTS * quality + scoreCoverage(document.name, requiredTerms);
  for (let index = 0; index < optionalTerms.length; index++) {
    score += OPTIONAL_TERM_POINTS * rateTerm(optionalTerms[index], document);
  }
  return score;
}

/** An upper bound of scoreWords when the best match of one required term is a word of `field` with `quality`. */
export function getMaxWordScore(quality, field, { requiredTerms, optionalTerms }) {
  const nameQuality = field === 'name' ? quality : 0;
  return (
    MATCH_POINTS * (nameQuality || quality * CONTEXT_QUALITY_FACTOR) +
    (COVERAGE_POINTS + FIRST_WORD_POINTS) * (requiredTerms.length === 1 ? nameQuality : 1) +
    OPTIONAL_TERM_POINTS * optionalTerms.length
  );
}

/** Matches regardless of word boundaries: "taxbiex" for Ta’ Xbiex, "marsa xlokk" for Marsaxlokk. */
export function scoreJoinedName({ joinedWords }, joinedQuery) {
  if (!joinedWords.startsWith(joinedQuery)) return 0;
  return joinedWords === joinedQuery ? JOINED_NAME_POINTS : JOINED_PREFIX_POINTS;
}

/** Without a position to compare, an entry gets half the points. */
export function scoreProximity({ point }, near) {
  const distanceMetres = near && point ? getDistanceMetres(near, point) : HALF_PROXIMITY_METRES;
  return MAX_PROXIMITY_POINTS / (1 + distanceMetres / HALF_PROXIMITY_METRES);
}
