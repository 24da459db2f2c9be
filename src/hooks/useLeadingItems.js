import { useDeferredValue } from 'react';

/** The first `count` of `items` in the caller's first render. A background render follows with all of them. */
export function useLeadingItems(items, count) {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? items.slice(0, count) : items;
}
