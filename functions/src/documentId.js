import { createHash } from 'node:crypto';

/** A valid Firestore document id for any texts, including ones with slashes or of any length. */
export function hashToDocumentId(...texts) {
  return createHash('sha256').update(JSON.stringify(texts)).digest('hex');
}
