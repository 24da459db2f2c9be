import { describeSubject } from '@waslet/core/favourites/favourite.js';
import { resolveRefId } from '@waslet/core/favourites/resolveFavourite.js';

/** `recents` with the ids that their stops and routes have in `network`, and without those that are no longer served. */
export function resolveRecentSearches(recents, network) {
  if (!network) return recents;
  const recentsByKey = new Map();
  for (const recent of recents) {
    const id = recent.kind === 'place' ? recent.id : resolveRefId(network, describeSubject(recent.kind, recent));
    const key = `${recent.kind} ${id}`;
    if (id !== null && !recentsByKey.has(key)) recentsByKey.set(key, { ...recent, id });
  }
  return [...recentsByKey.values()];
}
