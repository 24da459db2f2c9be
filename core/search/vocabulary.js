// The distinct words of all indexed names, and how well a query term matches each of them, from 0 to 1.
import { appendToGroup } from './groups.js';

const EXACT_QUALITY = 1;
const SYNONYM_QUALITY = 0.92;
const MIN_PREFIX_QUALITY = 0.72;
const PREFIX_QUALITY_RANGE = 0.14;
const UNDOUBLED_QUALITY = 0.8;
const UNDOUBLED_PREFIX_QUALITY = 0.62;
const TYPO_QUALITY = 0.45;
const TYPO_PREFIX_QUALITY = 0.3;
export const MIN_FUZZY_TERM_LENGTH = 3;
const MIN_FUZZY_PREFIX_LENGTH = 4;

const DIGIT_PATTERN = /\d/;
const DOUBLED_LETTER_PATTERN = /([a-z])\1+/g;

// Abbreviations, spellings, and the English and Maltese words for what stops are often named after.
const SYNONYM_GROUPS = [
  ['st', 'saint', 'san', 'santa', 'sant'],
  ['st', 'street'],
  ['rd', 'road'],
  ['sq', 'square', 'pjazza', 'misrah'],
  ['centre', 'center'],
  ['harbour', 'harbor'],
  ['ferry', 'ferries'],
  ['airport', 'ajruport'],
  ['hospital', 'sptar'],
  ['university', 'universita'],
  ['school', 'skola'],
  ['church', 'knisja'],
  ['garden', 'gnien'],
  ['tower', 'torri'],
  ['beach', 'bajja'],
  ['hotel', 'lukanda'],
  ['route', 'rotta'],
];

/** Maltese names double many consonants, and riders often type them single: Valeta for Valletta. */
function undoubleLetters(word) {
  return word.replace(DOUBLED_LETTER_PATTERN, '$1');
}

/** The first three letters with each one deleted in turn. Two words that are one typo apart share one of these pairs. */
function listLeadingPairs(word) {
  return word.length < 3 ? [word] : [word.slice(0, 2), word[0] + word[2], word.slice(1, 3)];
}

export function createVocabulary() {
  return {
    words: [],
    undoubledWords: [],
    idByWord: new Map(),
    idsByFirstLetter: new Map(),
    idsByLetterPair: new Map(),
  };
}

/** Returns the id of `word`, adding the word if it is new. */
export function internWord(vocabulary, word) {
  const knownId = vocabulary.idByWord.get(word);
  if (knownId !== undefined) return knownId;

  const wordId = vocabulary.words.length;
  vocabulary.words.push(word);
  vocabulary.undoubledWords.push(undoubleLetters(word));
  vocabulary.idByWord.set(word, wordId);
  appendToGroup(vocabulary.idsByFirstLetter, word[0], wordId);
  for (const pair of listLeadingPairs(word)) appendToGroup(vocabulary.idsByLetterPair, pair, wordId);
  return wordId;
}

/** If `word` continues at `wordIndex` with all of `term` from `termIndex`, the length of `word` so consumed. Else 0. */
function matchRemainder(term, termIndex, word, wordIndex) {
  const remainingLength = term.length - termIndex;
  if (wordIndex + remainingLength > word.length) return 0;
  for (let offset = 0; offset < remainingLength; offset++) {
    if (term[termIndex + offset] !== word[wordIndex + offset]) return 0;
  }
  return wordIndex + remainingLength;
}

/** Length of the longest prefix of `word` that is one substitution, insertion, deletion or transposition from `term`. */
function matchWithOneTypo(term, word) {
  let index = 0;
  while (index < term.length && term[index] === word[index]) index++;
  const isTransposed = term[index] === word[index + 1] && term[index + 1] === word[index];
  return Math.max(
    matchRemainder(term, index + 1, word, index + 1),
    matchRemainder(term, index + 1, word, index),
    matchRemainder(term, index, word, index + 1),
    isTransposed ? matchRemainder(term, index + 2, word, index + 2) : 0,
  );
}

function ratePrefix(term, word) {
  if (!word.startsWith(term)) return 0;
  // A single letter is more often the start of a word than an initial.
  const isExact = word === term && (term.length > 1 || DIGIT_PATTERN.test(term));
  return isExact ? EXACT_QUALITY : MIN_PREFIX_QUALITY + (PREFIX_QUALITY_RANGE * term.length) / word.length;
}

function rateMisspelling(term, undoubledTerm, word, undoubledWord) {
  if (undoubledTerm.length >= MIN_FUZZY_PREFIX_LENGTH && undoubledWord.startsWith(undoubledTerm)) {
    return undoubledWord === undoubledTerm ? UNDOUBLED_QUALITY : UNDOUBLED_PREFIX_QUALITY;
  }
  const matchedLength = matchWithOneTypo(term, word);
  if (matchedLength === word.length) return TYPO_QUALITY;
  return term.length >= MIN_FUZZY_PREFIX_LENGTH && matchedLength > 0 ? TYPO_PREFIX_QUALITY : 0;
}

function listCandidateGroups({ idsByFirstLetter, idsByLetterPair }, term, isFuzzy) {
  if (term.length === 1) return [idsByFirstLetter.get(term) ?? []];
  return (isFuzzy ? listLeadingPairs(term) : [term.slice(0, 2)]).map((pair) => idsByLetterPair.get(pair) ?? []);
}

/**
 * Returns `{ wordIds, qualities }`: the words that `term` matches, and the quality by word id, which is 0 for the others.
 * A term with a digit allows no typo, because in a route number or a stop code another character names another thing.
 */
export function matchTerm(vocabulary, term) {
  const { words, undoubledWords, idByWord } = vocabulary;
  const isFuzzy = term.length >= MIN_FUZZY_TERM_LENGTH && !DIGIT_PATTERN.test(term);
  const undoubledTerm = undoubleLetters(term);
  const wordIds = [];
  const qualities = new Float32Array(words.length);

  function recordMatch(wordId, quality) {
    if (qualities[wordId] === 0) wordIds.push(wordId);
    qualities[wordId] = Math.max(qualities[wordId], quality);
  }

  for (const candidateIds of listCandidateGroups(vocabulary, term, isFuzzy)) {
    for (const wordId of candidateIds) {
      const word = words[wordId];
      if (word.length < undoubledTerm.length - 1) continue;
      const quality =
        ratePrefix(term, word) || (isFuzzy ? rateMisspelling(term, undoubledTerm, word, undoubledWords[wordId]) : 0);
      if (quality > 0) recordMatch(wordId, quality);
    }
  }

  for (const synonym of SYNONYM_GROUPS.filter((group) => group.includes(term)).flat()) {
    if (idByWord.has(synonym)) recordMatch(idByWord.get(synonym), SYNONYM_QUALITY);
  }
  return { wordIds, qualities };
}
