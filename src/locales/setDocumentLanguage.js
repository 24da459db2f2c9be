/** Only a browser has a document; see setDocumentLanguage.web.js. */
export function setDocumentLanguage() {}
