import { translateLocality } from '@waslet/core/api/records.js';
import { useCallback } from 'react';
import { useSavedNetwork } from './useSavedNetwork';
import { useTextFormat } from './useTextFormat';

/** Returns `translateLocality(locality, point)`: the name in the rider's language, once the saved places have loaded. */
export function useTranslateLocality() {
  const { language } = useTextFormat();
  const network = useSavedNetwork();
  return useCallback(
    (locality, point) =>
      locality && network?.places ? translateLocality({ network, language }, locality, point) : locality,
    [network, language],
  );
}
