// Hermes has neither URL nor URLSearchParams, and URL would also resolve an id of ".." as a path segment.
import { createInvalidRequestError } from './RequestError.js';

const MAX_PATH_LENGTH = 8192;

function decodeComponent(text) {
  if (!text.includes('%')) return text;
  try {
    return decodeURIComponent(text);
  } catch {
    throw createInvalidRequestError('The path contains a malformed percent-encoded sequence.');
  }
}

function splitOnce(text, separator) {
  const index = text.indexOf(separator);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

function parseQuery(queryText) {
  const query = Object.create(null);
  for (const pair of queryText.split('&').filter(Boolean)) {
    const [name, value] = splitOnce(pair.replace(/\+/g, ' '), '=').map(decodeComponent);
    query[name] = name in query ? [query[name], value].flat() : value;
  }
  return query;
}

/** Returns the decoded `segments` and `query` of `path`. The value of a repeated parameter is an array. */
export function parseRequestPath(path) {
  if (path.length > MAX_PATH_LENGTH) {
    throw createInvalidRequestError(`The path is longer than ${MAX_PATH_LENGTH} characters.`);
  }
  const [pathname, queryText] = splitOnce(path, '?');
  return { segments: pathname.split('/').map(decodeComponent), query: parseQuery(queryText) };
}
