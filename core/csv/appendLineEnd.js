/**
 * `join` gives a flat string, where `+` gives a rope. V8 stops inlining the CSV parser's string reads once they have
 * seen more than four kinds of string, which costs a tenth of an import, so the parser is only given flat ones.
 */
export function appendLineEnd(text, lineEnd) {
  return [text, lineEnd].join('');
}
