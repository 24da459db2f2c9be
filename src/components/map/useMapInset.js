import { useLayoutEffect } from 'react';
import { useMapScope } from './mapScope';
import { mergeIntoObservable } from './observable';

/** Reports that the caller covers `length` points of the map at `edge`, a key of the scope's insets. */
export function useMapInset(edge, length) {
  const { insets } = useMapScope();
  useLayoutEffect(() => {
    mergeIntoObservable(insets, { [edge]: Math.round(length) });
    return () => mergeIntoObservable(insets, { [edge]: 0 });
  }, [insets, edge, length]);
}
