/** A browser's screen reader chooses its voice by the document's language. */
export function setDocumentLanguage(language) {
  document.documentElement.lang = language;
}
