// Letters that Unicode decomposition does not reduce to a base letter.
const LETTER_REPLACEMENTS = { ħ: 'h', ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };
const UNDECOMPOSED_LETTER_PATTERN = /[ħßæœøđłı]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const NON_ASCII_PATTERN = /[^ -~]/;
const POSSESSIVE_PATTERN = /['`´‘’ʼ]s\b/g;
// Runs of letters and digits of any script. The ranges stand in for \p{L}, which older Hermes versions lack.
const WORD_PATTERN = /[a-z\d\u00df-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;

// Articles and particles in Maltese and English.
const STOP_WORDS = new Set(
  `the of and l il ic id in ir is it ix iz ta tal tac tad tan tar tas tat tax taz hal had haz`.split(' '),
);

function removeDiacritics(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Splits text into lower-case words without diacritics or punctuation: "St Julian's" gives st, julians. */
export function splitIntoWords(text) {
  const lowerCaseText = text.toLowerCase().replace(POSSESSIVE_PATTERN, 's');
  const plainText = NON_ASCII_PATTERN.test(lowerCaseText) ? removeDiacritics(lowerCaseText) : lowerCaseText;
  return plainText.match(WORD_PATTERN) ?? [];
}

/** A stop word (in the information retrieval sense) is optional in both the query and the name. */
export function isStopWord(word) {
  return STOP_WORDS.has(word);
}

export function listSignificantWords(text) {
  return splitIntoWords(text).filter((word) => !isStopWord(word));
}
