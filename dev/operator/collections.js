import { getOrCreate } from '@waslet/core/gtfs/collections.js';

/** Groups `items` into a Map by `getKey(item)`. Node 20 lacks `Map.groupBy`. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) getOrCreate(groups, getKey(item), () => []).push(item);
  return groups;
}

/** The first of `items` with the lowest `getScore(item)`, or undefined when `items` is empty. */
export function findMinimum(items, getScore) {
  let bestItem;
  let bestScore = Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score >= bestScore) continue;
    bestItem = item;
    bestScore = score;
  }
  return bestItem;
}
