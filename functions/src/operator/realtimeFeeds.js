/**
 * Converts `{ tripUpdates, vehicles, alerts }`, each a URL or '', to `[{ url, kind }]` with one element per distinct
 * URL. `kind` is undefined for a URL that serves several kinds.
 */
export function listRealtimeFeeds(urlByKind) {
  const feedByUrl = new Map();
  for (const [kind, url] of Object.entries(urlByKind)) {
    if (url) feedByUrl.set(url, { url, kind: feedByUrl.has(url) ? undefined : kind });
  }
  return [...feedByUrl.values()];
}
